import { coldestOf } from '@windchill/core/exposure/exposure';
import { addDays, localDate } from '@windchill/core/forecast/local-time';
import { FORECAST_DAYS } from '@windchill/core/forecast/schema';
import { sunOn } from '@windchill/core/forecast/sun';
import type { View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import { viewedPlace } from '@windchill/core/user/user-data';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';

import { DaySteps } from './day-steps';
import { EstimateCard } from './estimate-card';
import { HourList } from './hour-list';
import { SunLine } from './sun-line';
import { dayText } from '../../i18n/catalogues/day';
import { capitalised } from '../../i18n/format/format';
import { useNow } from '../../state/use-now';
import { useUserData } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Columns } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { HourlyChart } from '../../weather/chart/hourly-chart';
import { DayHazards } from '../../weather/day-hazards';
import { ForecastScreen, NoPlaceScreen } from '../../weather/forecast-screen';
import { HoursCard } from '../../weather/hours-card';
import { useLimit } from '../../weather/use-limit';
import { useWeather } from '../../weather/use-weather';

function showDay(date: string): void {
  router.setParams({ date, hour: undefined });
}

/** Today and the nine days after it, whether or not the forecast reaches that far. */
function datesOf({ now }: View): string[] {
  return Array.from({ length: FORECAST_DAYS }, (_, index) => addDays(localDate(now), index));
}

interface DayProps {
  place: Place;
  date: string;
  chosenMs: number;
}

function DayCards({ place, view, date, chosenMs }: DayProps & { view: View }): ReactNode {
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
  const sun = <SunLine sun={sunOn(date, place, view.forecast)} />;
  return (
    <>
      <DaySteps before={dates[index - 1]} after={dates[index + 1]} now={now} onStep={showDay} />
      {day && day.readings.length > 0 ? (
        <Columns
          first={
            <>
              {day.estimated && <EstimateCard title={text.mayBeColder} estimate={day.estimate} />}
              <HoursCard
                key={date}
                title={index === 0 ? text.restOfToday : text.wholeDay}
                Chart={HourlyChart}
                coldest={coldestOf(day.readings)}
                place={place}
                slots={day.slots}
                now={now}
                limit={limit}
              >
                <DayHazards slots={day.slots} />
                {sun}
              </HoursCard>
            </>
          }
          second={<HourList slots={day.slots} place={place} chosenMs={chosenMs} limit={limit} />}
        />
      ) : (
        <EstimateCard title={text.noDayHours} estimate={day?.estimate}>
          {sun}
        </EstimateCard>
      )}
    </>
  );
}

function PlaceDay({ place, date: asked, chosenMs }: DayProps): ReactNode {
  const format = useFormat();
  const { hourList } = useText(dayText);
  const weather = useWeather(place);
  const { view } = weather;
  const [openedMs] = useState(useNow());
  // A day that ends while its screen is open gives way to the new one.
  const ended = view && asked < localDate(view.now) && asked >= localDate({ ...view.now, ms: openedMs });
  const date = ended ? localDate(view.now) : asked;
  const title = view && datesOf(view).includes(date) ? capitalised(format.longDay(date, view.now)) : hourList;
  const sources = view?.days.find((day) => day.date === date)?.sources;
  return (
    <ForecastScreen back title={title} place={place} weather={weather} sources={sources}>
      {(ready) => <DayCards place={place} view={ready} date={date} chosenMs={chosenMs} />}
    </ForecastScreen>
  );
}

/** `hour` is an instant in milliseconds, and `place` a saved place's id. Without one it is the viewed place. */
export function DayScreen(): ReactNode {
  const {
    date,
    hour,
    place: placeId,
  } = useLocalSearchParams<{ date: string; hour?: string; place?: string }>();
  const { hourList } = useText(dayText);
  const place = useUserData((data) => data.saved.find(({ id }) => id === placeId) ?? viewedPlace(data));
  return place ? (
    <PlaceDay place={place} chosenMs={Number(hour)} date={date} />
  ) : (
    <NoPlaceScreen back title={hourList} />
  );
}
