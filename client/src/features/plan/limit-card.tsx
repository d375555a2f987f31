import type { Plan } from '@windchill/core/plan/plan';
import type { ReactNode } from 'react';

import { AnswerRow } from './answer-row';
import { CardAction } from './card-action';
import { DayLines } from './day-lines';
import { planText } from '../../i18n/catalogues/plan';
import { Card } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { limitSummary } from '../../weather/wording/limit';

export function LimitCard({ plan, onEdit }: { plan: Plan; onEdit: () => void }): ReactNode {
  const format = useFormat();
  const text = useText(planText);
  const { limit, limitOutlook, days, now } = plan;
  const action = limit
    ? { label: text.change, name: text.changeLimit }
    : { label: text.set, name: text.setLimit };
  return (
    <Card title={text.myLimit} aside={<CardAction {...action} onPress={onEdit} />}>
      {limit && limitOutlook ? (
        <>
          <AnswerRow answer={limitSummary(limit, limitOutlook, now, format)} />
          <DayLines days={days} now={now} />
          {plan.routines.length === 0 && (
            <Text size="fine" tone="muted">
              {text.wholeDays}
            </Text>
          )}
        </>
      ) : (
        <Text size={14} tone="muted">
          {text.noLimit}
        </Text>
      )}
    </Card>
  );
}
