import type { LocalTime } from '@windchill/core/forecast/local-time';
import { outlookOf } from '@windchill/core/forecast/outlook';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { ReactNode } from 'react';

import { placeText } from '../../../i18n/catalogues/place';
import { planText } from '../../../i18n/catalogues/plan';
import { Card } from '../../../ui/layout';
import { useFormat, useText } from '../../../ui/preferences';
import { Pill } from '../../../weather/pill';
import { exposureLine } from '../../../weather/wording/limit';
import { AnswerRow } from '../answer-row';

interface NoHoursCardProps {
  forecast: Forecast;
  date: string;
  now: LocalTime;
  children: ReactNode;
}

/** Says that a day has no hours, and gives its estimate if it has one. */
export function NoHoursCard({ forecast, date, now, children }: NoHoursCardProps): ReactNode {
  const format = useFormat();
  const { est, estNote } = useText(placeText);
  const { noDayHours } = useText(planText);
  const coldest = outlookOf(forecast, now.ms).days.find((day) => day.date === date)?.coldest;
  const estimate = coldest?.windChill ?? coldest?.calm;
  return (
    <Card title={noDayHours}>
      {estimate && (
        <AnswerRow minor answer={{ title: `${exposureLine(estimate, format)} (${est})`, detail: estNote }}>
          <Pill exposure={estimate} />
        </AnswerRow>
      )}
      {children}
    </Card>
  );
}
