import type { Place } from '@windchill/core/places/place';
import { limitOutlookOf } from '@windchill/core/plan/limit';
import { router, useNavigation } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, RefreshControl } from 'react-native';

import { AlertRow } from './alerts/alert-row';
import { DayList } from './day-list';
import { Disclaimer, Provenance } from './fine-print';
import { Headline } from './headline';
import { HeightCard } from './height-row';
import type { PlaceParts } from './parts';
import { PlaceRows } from './place-rows';
import { Skeleton } from './placeholders';
import { SaveStar } from './save-star';
import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import { dotted } from '../../i18n/format/format';
import { IconButton } from '../../ui/button';
import { Columns } from '../../ui/layout';
import { LowPriority } from '../../ui/low-priority';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { useToast } from '../../ui/toast';
import { WeatherGate } from '../../weather/gate/weather-gate';
import { HoursCard } from '../../weather/hours-card';
import { useAlerts } from '../../weather/use-alerts';
import { useLimit } from '../../weather/use-limit';
import { useMeasured } from '../../weather/use-measured';
import { useWeather } from '../../weather/use-weather';
import { describeAlerts } from '../../weather/wording/alerts';

interface PlaceWeatherProps {
  place: Place;
  parts: PlaceParts;
  onSettled: () => void;
}

export function PlaceWeather({ place, parts, onSettled }: PlaceWeatherProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(placeText);
  const common = useText(commonText);
  const toast = useToast();
  const navigation = useNavigation();
  const weather = useWeather(place);
  const alerts = useAlerts(place);
  const measured = useMeasured(place, weather.view?.forecast);
  const limit = useLimit();
  const [pulled, setPulled] = useState(false);

  const { fetching, trouble } = weather;
  const forecast = weather.view?.forecast;
  const now = weather.view?.now;
  const loading = weather.kind === 'loading';

  useEffect(() => {
    if (!loading) onSettled();
  }, [loading, onSettled]);

  const failedBehindCache = forecast !== undefined && (trouble === 'failed' || trouble === 'busy');
  const failure = trouble === 'busy' ? text.refreshBusy : text.refreshFailed;
  const reportFailure = useEffectEvent(() => navigation.isFocused() && toast({ message: failure }));
  useEffect(() => {
    if (failedBehindCache) reportFailure();
  }, [failedBehindCache]);

  async function refresh(): Promise<void> {
    setPulled(true);
    alerts.refresh();
    measured.refresh();
    const outcome = await weather.refresh();
    setPulled(false);
    if (outcome === 'reused') toast({ message: text.reused });
    // The effect above reports trouble that is new.
    else if (outcome === 'failed' && forecast && trouble) toast({ message: failure });
  }
  const onRefresh = (): void => void refresh();
  const disclaimer = (
    <>
      <HeightCard place={place} view={weather.view} />
      <Disclaimer alertStatus={describeAlerts(alerts, format, forecast).note} />
    </>
  );

  return (
    <Screen
      columns
      title={place.name}
      subtitle={dotted(place.region || place.country, now && format.zoned(format.weekdayTime(now), now))}
      actions={
        <>
          <IconButton label={common.search} icon={Search} onPress={() => router.navigate('/search')} />
          <SaveStar place={{ ...place, timezone: forecast?.timezone ?? place.timezone }} />
        </>
      }
      refreshControl={
        Platform.OS === 'web' ? undefined : (
          <RefreshControl refreshing={pulled} onRefresh={onRefresh} tintColor={colors.muted} />
        )
      }
    >
      <AlertRow alerts={alerts} forecast={forecast} />
      <WeatherGate weather={weather} skeleton={<Skeleton />}>
        {(view) => (
          <Columns
            first={
              <>
                <Headline place={place} view={view} station={measured.stations[0]} />
                <Provenance
                  view={view}
                  refreshing={fetching}
                  onRefresh={onRefresh}
                  share={<parts.Share place={place} view={view} />}
                />
                <LowPriority>
                  <PlaceRows place={place} view={view} measured={measured} />
                  <HoursCard
                    title={text.next24}
                    slots={view.next24}
                    coldest={view.coldest}
                    now={view.now}
                    limit={limit}
                    place={place}
                    Chart={parts.Chart}
                  />
                </LowPriority>
              </>
            }
            second={
              <LowPriority>
                <DayList view={view} verdictByDate={limit ? limitOutlookOf(view, limit).days : undefined} />
                {disclaimer}
              </LowPriority>
            }
          />
        )}
      </WeatherGate>
      {(weather.kind === 'unavailable' || weather.view?.status === 'runOut') && disclaimer}
    </Screen>
  );
}
