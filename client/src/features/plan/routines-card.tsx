import { MAX_ROUTINES } from '@windchill/core/plan/choices';
import type { Plan } from '@windchill/core/plan/plan';
import type { ReactNode } from 'react';

import { CardAction } from './card-action';
import { RoutineSchedule } from './routine-schedule';
import { planText } from '../../i18n/catalogues/plan';
import { useStore } from '../../state/store-context';
import { Card } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { LimitKey } from '../../weather/limit-mark';

export function RoutinesCard({ plan, onEdit }: { plan: Plan; onEdit: (id: string) => void }): ReactNode {
  const { ports } = useStore();
  const text = useText(planText);
  const toast = useToast();
  const { schedules, limit, now } = plan;
  const anyPast = schedules.some(({ occurrences }) => occurrences.some(({ verdict }) => verdict === 'past'));
  const add = (): void =>
    schedules.length < MAX_ROUTINES ? onEdit(ports.newId()) : toast({ message: text.hoursFull });
  return (
    <Card title={text.myHours} aside={<CardAction label={text.add} name={text.addHours} onPress={add} />}>
      {schedules.length === 0 && (
        <Text size={14} tone="muted">
          {text.noHours}
        </Text>
      )}
      {schedules.map((schedule) => (
        <RoutineSchedule key={schedule.routine.id} {...schedule} limit={limit} now={now} onEdit={onEdit} />
      ))}
      {anyPast && <LimitKey />}
    </Card>
  );
}
