import type { Forecast } from '@windchill/core/forecast';
import type { Place } from '@windchill/core/place';
import { forecastEndMs, type Present, presentOf } from '@windchill/core/present';
import { viewedPlace } from '@windchill/core/user-data';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useNow } from '../../state/use-now';
import { useUserData } from '../../state/use-user-data';
import { useForecast } from '../../state/use-weather';
import { commonText } from '../../text/common';
import { placeText } from '../../text/place';
import { planText } from '../../text/plan';
import { weatherText } from '../../text/weather';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goTo } from '../../ui/navigation';
import { useColors, useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { Unavailable } from '../../ui/unavailable';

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
