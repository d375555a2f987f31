import { coldestOf } from '@windchill/core/exposure/exposure';
import { knownHours } from '@windchill/core/forecast/hours';
import { addDays, localDate } from '@windchill/core/forecast/local-time';
import { FORECAST_DAYS } from '@windchill/core/forecast/schema';
import { sunOn } from '@windchill/core/forecast/sun';
import type { View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import { viewedPlace } from '@windchill/core/user/user-data';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';

import { DaySteps } from './day-steps';
import { EstimateCard } from './estimate-card';
import { HourList } from './hour-list';
import { SunLine } from './sun-line';
import { dayText } from '../../i18n/catalogues/day';
import { capitalised } from '../../i18n/format/format';
import { useLimit } from '../../state/user/use-limit';
import { useUserData } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Columns } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { HourlyChart } from '../../weather/chart/hourly-chart';
import { ForecastScreen, NoPlaceScreen } from '../../weather/forecast-screen';
import { HoursCard } from '../../weather/hours-card';
import { useWeather } from '../../weather/use-weather';

function showDay(date: string): void {
  router.setParams({ date });
}

/** Today and the nine days after it, whether or not the forecast reaches that far. */
function datesOf({ now }: View): string[] {
  return Array.from({ length: FORECAST_DAYS }, (_, index) => addDays(localDate(now), index));
}

function DayCards({ place, view, date }: { place: Place; view: View; date: string }): ReactNode {
  const text = useText(dayText);
  const limit = useLimit();
  const { now } = view;
  const dates = datesOf(view);
  const index = dates.indexOf(date);
  if (index < 0) {
    return (
      <EmptyState icon={CalendarOff} title={text.noSuchDay} body={text.noSuchDayBody}>
        <Button label={text.seeToday} onPress={() => showDay(localDate(now))} />
      </EmptyState>
    );
  }

  const day = view.days.find((each) => each.date === date);
  const known = knownHours(day?.slots ?? []);
  const sun = <SunLine sun={sunOn(date, place, view.forecast)} />;
  return (
    <>
      <DaySteps before={dates[index - 1]} after={dates[index + 1]} now={now} onStep={showDay} />
      {day && known.length > 0 ? (
        <Columns
          first={
            <HoursCard
              key={date}
              title={index === 0 ? text.restOfToday : text.wholeDay}
              Chart={HourlyChart}
              coldest={coldestOf(known)}
              slots={day.slots}
              now={now}
              limit={limit}
            >
              {sun}
            </HoursCard>
          }
          second={<HourList slots={day.slots} limit={limit} />}
        />
      ) : (
        <EstimateCard title={text.noDayHours} estimate={day?.estimate}>
          {sun}
        </EstimateCard>
      )}
    </>
  );
}

function PlaceDay({ place, date }: { place: Place; date: string }): ReactNode {
  const format = useFormat();
  const { hourList } = useText(dayText);
  const weather = useWeather(place);
  const { view } = weather;
  const title = view && datesOf(view).includes(date) ? capitalised(format.longDay(date, view.now)) : hourList;
  const sources = view?.days.find((day) => day.date === date)?.sources;
  return (
    <ForecastScreen back title={title} place={place} weather={weather} sources={sources}>
      {(ready) => <DayCards place={place} view={ready} date={date} />}
    </ForecastScreen>
  );
}

export function DayScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const { hourList } = useText(dayText);
  const place = useUserData(viewedPlace);
  return place ? <PlaceDay place={place} date={date} /> : <NoPlaceScreen back title={hourList} />;
}
