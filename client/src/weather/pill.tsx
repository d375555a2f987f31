import type { CategoryKey, Exposure } from '@windchill/core/exposure/exposure';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimitMark } from './limit-mark';
import { shownValue } from './wording/reading';
import { weatherText } from '../i18n/catalogues/weather';
import { useFormat, useScheme, useText } from '../ui/preferences';
import { Text } from '../ui/text';
import { radius, space, swatchOf } from '../ui/tokens';

interface PillProps {
  exposure: Exposure;
  /** An air temperature to show in place of its number. */
  airC?: number;
  /** Beside the reading's words, with which its number must agree. */
  large?: boolean;
  /** As wide as its table's column. */
  small?: boolean;
  /** Past the limit. */
  past?: boolean;
}

/** An exposure's number on its category's colour. One that is the air temperature says so. */
export function Pill({ exposure, airC, large, small, past }: PillProps): ReactNode {
  const { fill, text: ink, outline } = swatchOf(exposure.category, useScheme());
  const format = useFormat();
  const text = useText(weatherText);
  return (
    <View
      style={[
        styles.pill,
        large && styles.large,
        small && styles.small,
        { backgroundColor: fill, borderColor: outline },
      ]}
    >
      {(exposure.kind !== 'windChill' || airC !== undefined) && (
        <Text size={large ? 'fine' : 11} color={ink} style={styles.air}>
          {text.air}
        </Text>
      )}
      <Text size={large ? 'large' : small ? 'secondary' : 'body'} weight="semibold" color={ink}>
        {large && airC === undefined ? shownValue(exposure, format) : format.temp(airC ?? exposure.valueC)}
      </Text>
      {past && <LimitMark size={small ? 17 : 20} style={styles.mark} />}
    </View>
  );
}

/** A short phrase on a category's colour. */
export function Chip({ category, label }: { category: CategoryKey | null; label: string }): ReactNode {
  const { fill, text: ink, outline } = swatchOf(category, useScheme());
  return (
    <View style={[styles.chip, { backgroundColor: fill, borderColor: outline }]}>
      <Text size="secondary" weight="semibold" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 54,
    minHeight: 35,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  large: { minWidth: 72, minHeight: 52, paddingHorizontal: space.s, borderRadius: radius.control },
  small: { minWidth: 0, minHeight: 31, paddingHorizontal: 0 },
  mark: { position: 'absolute', top: -11, right: -8 },
  air: { marginBottom: -3, marginTop: 1 },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.control,
    borderWidth: 1,
    maxWidth: '100%',
  },
});
