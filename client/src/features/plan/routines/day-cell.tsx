import type { PlacedSchedule } from '@windchill/core/plan/routines';
import type { Occurrence } from '@windchill/core/plan/schedule';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { occurrenceWords } from './words';
import { useColors, useFormat } from '../../../ui/preferences';
import { StatementButton } from '../../../ui/statement-button';
import { radius, TARGET } from '../../../ui/tokens';
import { HazardIcon } from '../../../weather/hazard-icon';
import { OutingPill } from '../../../weather/routines/outing-pill';

interface DayCellProps {
  schedule: PlacedSchedule;
  occurrence: Occurrence;
  chosen: boolean;
  onPress: () => void;
}

export function DayCell({ schedule, occurrence, chosen, onPress }: DayCellProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const { title, detail } = occurrenceWords(occurrence, schedule, format);
  const [hazard] = occurrence.hazards;
  return (
    <StatementButton
      says={`${schedule.routine.name}, ${format.aloud(title, detail)}`}
      aria-expanded={chosen}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[styles.pill, chosen && { boxShadow: `0 0 0 1px ${colors.card}, 0 0 0 3px ${colors.text}` }]}
      >
        <OutingPill small outing={occurrence} limit={schedule.limit} />
        {hazard && (
          <View style={[styles.hazard, { backgroundColor: colors.card }]}>
            <HazardIcon hazard={hazard} size={13} />
          </View>
        )}
      </View>
    </StatementButton>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 2 },
  pill: { borderRadius: radius.pill },
  hazard: { position: 'absolute', bottom: -9, right: -4, padding: 2, borderRadius: radius.round },
});
