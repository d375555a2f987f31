import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWords } from '../../../i18n/catalogues/format-words';
import { formText } from '../../../i18n/catalogues/plan-forms';
import { Row } from '../../../ui/layout';
import { useColors, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { radius, space, TARGET } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { WEEK_FROM_MONDAY } from '../wording';

export function WeekdayPicker({
  value,
  onChange,
}: {
  value: number[];
  onChange: (days: number[]) => void;
}): ReactNode {
  const colors = useColors();
  const label = useText(formText).weekdays;
  const { weekdays, shortWeekdays } = useText(formatWords);
  return (
    <View style={styles.picker}>
      <Text size="secondary" tone="muted">
        {label}
      </Text>
      <Row wrap gap="xs" role="group" aria-label={label}>
        {WEEK_FROM_MONDAY.map((day) => {
          const checked = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={weekdays[day]}
              aria-checked={checked}
              onPress={() =>
                onChange(WEEK_FROM_MONDAY.filter((each) => (each === day ? !checked : value.includes(each))))
              }
              style={[styles.day, { backgroundColor: checked ? colors.accent : colors.background }]}
            >
              <Text size={14} weight="semibold" tone={checked ? 'onAccent' : 'text'} center>
                {shortWeekdays[day]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  // Five to a row, which sets the weekend apart.
  day: {
    minWidth: '18.7%',
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
