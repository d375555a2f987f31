import type { Place } from '@windchill/core/places/place';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFloating } from './use-floating';
import { mapText } from '../../i18n/catalogues/map';
import { listed } from '../../i18n/format/format';
import { Icon } from '../../ui/icon';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { StatementButton } from '../../ui/statement-button';
import { Text } from '../../ui/text';
import { radius, space, TARGET } from '../../ui/tokens';
import { Pill } from '../../weather/pill';
import { useStoredView } from '../../weather/use-weather';
import { describeReading } from '../../weather/wording/reading';
import { forecastLabel, updatedLine } from '../../weather/wording/source';

const RIM = 2;

interface SavedMarkerProps {
  place: Place;
  /** Its sheet is open. */
  picked: boolean;
  onPress: () => void;
}

/** A saved place's cached number. One that is not a fresh reading says so, and with none there is a star. */
export function SavedMarker({ place, picked, onPress }: SavedMarkerProps): ReactNode {
  const colors = useColors();
  const floating = useFloating();
  const format = useFormat();
  const text = useText(mapText);
  const view = useStoredView(place);
  const hour = view?.headline?.hour;
  const qualifier = hour && forecastLabel(view, format);
  const stale = hour && view.stale;
  const weather = hour
    ? listed(describeReading(hour, format).spoken, qualifier, updatedLine(view.source, view.now.ms, format))
    : text.noWeather;

  return (
    <StatementButton says={listed(place.name, weather)} onPress={onPress} style={styles.target}>
      <View style={[styles.ring, picked && { borderColor: colors.text }]}>
        <View style={[styles.rim, floating, stale && { backgroundColor: colors.staleBackground }]}>
          {hour ? (
            <Pill exposure={hour} />
          ) : (
            <View style={styles.star}>
              <Icon of={Star} size={18} tone="accent" filled />
            </View>
          )}
          {(stale || qualifier !== undefined) && (
            <Text size={11} weight="semibold" tone={stale ? 'stale' : 'muted'} center style={styles.caption}>
              {stale ? text.old : text.forecast}
            </Text>
          )}
        </View>
      </View>
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  ring: { borderWidth: RIM, borderColor: 'transparent', borderRadius: radius.pill + 2 * RIM },
  rim: { padding: RIM, borderRadius: radius.pill + RIM },
  star: { padding: 6 },
  caption: { paddingHorizontal: space.xs },
});
