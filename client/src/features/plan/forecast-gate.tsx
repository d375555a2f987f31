import { forecastEndMs, type Present, presentOf } from '@windchill/core/forecast/present';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Place } from '@windchill/core/places/place';
import { viewedPlace } from '@windchill/core/user/user-data';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import { planText } from '../../i18n/catalogues/plan';
import { weatherText } from '../../i18n/catalogues/weather';
import { useForecast } from '../../state/forecasts/use-forecast';
import { useNow } from '../../state/use-now';
import { useUserData } from '../../state/user/use-user-data';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goTo } from '../../ui/navigation';
import { useColors, useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { Unavailable } from '../../weather/unavailable';

export interface Weather {
  place: Place;
  forecast: Forecast;
  present: Present;
  offline: boolean;
}

interface GateProps {
  title: string;
  children: (weather: Weather) => ReactNode;
}

function PlaceGate({ place, title, children }: GateProps & { place: Place }): ReactNode {
  const colors = useColors();
  const common = useText(commonText);
  const { runOut } = useText(weatherText);
  const { runOutBody } = useText(placeText);
  const nowMs = useNow();
  const { forecast, fetching, trouble, refresh } = useForecast(place);
  const offline = trouble === 'offline';
  const retry = (): void => void refresh();

  if (forecast && nowMs < forecastEndMs(forecast))
    return children({ place, forecast, present: presentOf(forecast, nowMs), offline });

  const loading = fetching || (!forecast && !trouble);
  return (
    <Screen back title={title} subtitle={place.name}>
      {loading && (
        <ActivityIndicator aria-label={common.loading} color={colors.muted} style={{ flexGrow: 1 }} />
      )}
      {!loading && !forecast && <Unavailable offline={offline} onRetry={retry} />}
      {!loading && forecast && (
        <EmptyState icon={ClockAlert} title={runOut} body={runOutBody}>
          <Button label={common.retry} onPress={retry} />
          <Button kind="raised" label={common.calculator} onPress={() => goTo('/calculator')} />
        </EmptyState>
      )}
    </Screen>
  );
}

/** Draws its children with the viewed place's forecast, and where there is none, a way forward. */
export function ForecastGate(props: GateProps): ReactNode {
  const { choose } = useText(placeText);
  const { noPlaceBody } = useText(planText);
  const { goToStart } = useText(commonText);
  const place = useUserData(viewedPlace);
  if (place) return <PlaceGate {...props} place={place} />;
  return (
    <Screen back title={props.title}>
      <EmptyState icon={MapPin} title={choose} body={noPlaceBody}>
        <Button label={goToStart} onPress={() => goTo('/')} />
      </EmptyState>
    </Screen>
  );
}
