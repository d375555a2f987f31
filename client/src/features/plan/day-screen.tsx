import { coldestOf } from '@windchill/core/exposure/exposure';
import { localDate } from '@windchill/core/forecast/local-time';
import { sunOn } from '@windchill/core/forecast/sun';
import { daysOf } from '@windchill/core/plan/plan';
import { timelineOf } from '@windchill/core/plan/timeline';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';

import { DaySteps } from './day/day-steps';
import { HourList } from './day/hour-list';
import { NoHoursCard } from './day/no-hours-card';
import { SunLine } from './day/sun-line';
import { ForecastGate, type Weather } from './forecast-gate';
import { ForecastScreen } from './forecast-screen';
import { dayTitle } from './wording';
import { planText } from '../../i18n/catalogues/plan';
import { useLimit } from '../../state/user/use-limit';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Columns } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { HourlyChart } from '../../weather/chart/hourly-chart';
import { HoursCard } from '../../weather/hours-card';

function showDay(date: string): void {
  router.setParams({ date });
}

function Day({ weather, date }: { weather: Weather; date: string }): ReactNode {
  const format = useFormat();
  const text = useText(planText);
  const limit = useLimit();
  const { place, forecast } = weather;
  const { now } = weather.present;
  const days = daysOf(timelineOf(forecast, place, now.ms), localDate(now));
  const index = days.findIndex((day) => day.date === date);
  const slots = days[index]?.slots;

  if (!slots) {
    return (
      <Screen back title={text.hourList} subtitle={place.name}>
        <EmptyState icon={CalendarOff} title={text.noSuchDay} body={text.noSuchDayBody}>
          <Button label={text.seeToday} onPress={() => showDay(localDate(now))} />
        </EmptyState>
      </Screen>
    );
  }

  const known = slots.flatMap(({ hour }) => hour ?? []);
  const sun = <SunLine sun={sunOn(date, place, forecast)} />;
  return (
    <ForecastScreen weather={weather} title={dayTitle(date, now, format)}>
      <DaySteps before={days[index - 1]?.date} after={days[index + 1]?.date} now={now} onStep={showDay} />
      {known.length > 0 ? (
        <Columns
          first={
            <HoursCard
              key={date}
              title={date === localDate(now) ? text.restOfToday : text.wholeDay}
              Chart={HourlyChart}
              coldest={coldestOf(known)}
              slots={slots}
              now={now}
              limit={limit}
            >
              {sun}
            </HoursCard>
          }
          second={<HourList slots={slots} limit={limit} />}
        />
      ) : (
        <NoHoursCard forecast={forecast} date={date} now={now}>
          {sun}
        </NoHoursCard>
      )}
    </ForecastScreen>
  );
}

export function DayScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const { hourList } = useText(planText);
  return <ForecastGate title={hourList}>{(weather) => <Day weather={weather} date={date} />}</ForecastGate>;
}
