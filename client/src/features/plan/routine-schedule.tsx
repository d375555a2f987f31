import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { Limit } from '@windchill/core/plan/choices';
import type { Schedule } from '@windchill/core/plan/plan';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerRow } from './answer-row';
import { DayLines } from './day-lines';
import { MarkedPill } from './marked-pill';
import { occurrenceAnswer, occurrenceCaption, routineLine } from './wording';
import { planText } from '../../i18n/catalogues/plan';
import { IconButton } from '../../ui/button';
import { Fill, Row } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { space } from '../../ui/tokens';

interface RoutineScheduleProps extends Schedule {
  limit: Limit | null;
  now: LocalTime;
  onEdit: (id: string) => void;
}

/** The next time in words, and each later day's worst exposure under it. */
export function RoutineSchedule({
  routine,
  occurrences,
  limit,
  now,
  onEdit,
}: RoutineScheduleProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(planText);
  const scale = useTextScale();
  const [next, ...later] = occurrences.map((each) => ({
    ...each,
    ...occurrenceAnswer(each, limit, now, format),
    caption: occurrenceCaption(each, format),
  }));
  return (
    <View style={[styles.schedule, { borderColor: colors.line }]}>
      <Row>
        <Fill>
          <Text heading={3} weight="semibold">
            {routine.name}
          </Text>
          <Text size="secondary" tone="muted">
            {routineLine(routine, format)}
          </Text>
        </Fill>
        <IconButton
          label={text.edit(routine.name)}
          icon={Pencil}
          tone="accent"
          onPress={() => onEdit(routine.id)}
          style={styles.edit}
        />
      </Row>
      {next && (
        <AnswerRow subject={routine.name} answer={next}>
          <MarkedPill large exposure={next.worst} verdict={next.verdict} />
        </AnswerRow>
      )}
      <View style={styles.days}>
        {later.map(({ date, title, detail, caption, worst, verdict }) => (
          <Statement
            key={date}
            says={format.aloud(routine.name, title, detail)}
            style={[styles.day, { minWidth: 54 * scale }]}
          >
            <Text size="fine" tone="muted" center>
              {format.day(date, now)}
            </Text>
            <MarkedPill exposure={worst} verdict={verdict} />
            {caption !== '' && (
              <Text size={11} tone="muted" center style={verdict === 'past' && styles.underMark}>
                {caption}
              </Text>
            )}
          </Statement>
        ))}
      </View>
      {limit && <DayLines days={occurrences} now={now} />}
    </View>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: space.m, paddingTop: space.m, borderTopWidth: 1 },
  edit: { margin: -space.s, backgroundColor: 'transparent' },
  days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2, rowGap: space.s },
  day: { width: '20%', gap: 2, paddingHorizontal: 2, paddingBottom: 7 },
  underMark: { marginTop: 6 },
});
