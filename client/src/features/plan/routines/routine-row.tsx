import type { View as ForecastView } from '@windchill/core/forecast/view';
import type { PlacedSchedule } from '@windchill/core/plan/routines';
import type { Occurrence } from '@windchill/core/plan/schedule';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell } from './day-cell';
import { occurrenceWords, routineLine, weekdaysLine } from './words';
import { planText } from '../../../i18n/catalogues/plan';
import { dotted } from '../../../i18n/format/format';
import { Icon } from '../../../ui/icon';
import { Fill } from '../../../ui/layout';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { StatementButton } from '../../../ui/statement-button';
import { Text } from '../../../ui/text';
import { space, TARGET } from '../../../ui/tokens';
import { openHour } from '../../../weather/open-hour';
import { OtherCredit } from '../../../weather/routines/other-credit';
import { Readout } from '../readout';

/** The cells reach this far into the card's padding, so that a week fits from 360 points on. */
export const BLEED = 6;

interface RoutineRowProps {
  schedule: PlacedSchedule;
  viewed: ForecastView | undefined;
  dates: readonly string[];
  onEdit: () => void;
}

function WorstTime({
  occurrence,
  schedule,
}: {
  occurrence: Occurrence;
  schedule: PlacedSchedule;
}): ReactNode {
  const { betweenHours } = useText(planText);
  const { title, detail } = occurrenceWords(occurrence, schedule, useFormat());
  const { deciding, from, hours } = occurrence;
  // The day's screen lists whole hours, and will not have this very number.
  const interpolated = deciding && !hours.some((hour) => hour?.at.ms === deciding.at.ms);
  return (
    <Readout
      title={title}
      detail={dotted(detail, interpolated && betweenHours)}
      onPress={() => openHour(deciding?.at ?? from, schedule.place)}
      style={styles.readout}
    />
  );
}

/** A routine's name, which opens its form, over one cell for each day. A cell tells its worst time. */
export function RoutineRow({ schedule, viewed, dates, onEdit }: RoutineRowProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(planText);
  const [chosenDate, setChosenDate] = useState<string>();
  const { routine, occurrences, view } = schedule;
  const cells = dates.map((date) => occurrences.find((each) => each.date === date));
  const chosen = cells.find((each) => each && each.date === chosenDate);
  const line = routineLine(schedule, format);
  return (
    <View style={[styles.routine, { borderColor: colors.line }]}>
      <StatementButton
        says={`${text.edit(routine.name)}, ${format.aloud(line, weekdaysLine(routine, format), routine.notify && text.notifies)}`}
        onPress={onEdit}
        style={styles.title}
      >
        <Fill>
          <Text weight="semibold">
            {routine.name}{' '}
            <Text size="secondary" tone="muted">
              {line}
            </Text>
          </Text>
        </Fill>
        {routine.notify && <Icon of={Bell} size={18} tone="muted" />}
        <Icon of={ChevronRight} size={18} tone="muted" />
      </StatementButton>
      <View style={styles.cells}>
        {cells.map((occurrence, index) => (
          // Each lies over the next, which would otherwise cut off its mark.
          <Fill key={dates[index]} style={{ zIndex: cells.length - index }}>
            {occurrence ? (
              <DayCell
                schedule={schedule}
                occurrence={occurrence}
                chosen={occurrence === chosen}
                onPress={() => setChosenDate(occurrence === chosen ? undefined : occurrence.date)}
              />
            ) : (
              <Text aria-hidden tone="muted" center>
                ·
              </Text>
            )}
          </Fill>
        ))}
      </View>
      {chosen && <WorstTime occurrence={chosen} schedule={schedule} />}
      <OtherCredit viewed={viewed} view={view} outings={occurrences} />
    </View>
  );
}

const styles = StyleSheet.create({
  routine: { borderTopWidth: 1, paddingBottom: 2 },
  title: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.s, paddingTop: space.s },
  cells: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -BLEED },
  readout: { marginVertical: space.s },
});
