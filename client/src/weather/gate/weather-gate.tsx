import type { View } from '@windchill/core/forecast/view';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ClockBanner, StaleBanner, TroubleBanner } from './banners';
import { RunOut, Unavailable } from './unavailable';
import { commonText } from '../../i18n/catalogues/common';
import { weatherText } from '../../i18n/catalogues/weather';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import type { Weather } from '../use-weather';

interface WeatherGateProps {
  weather: Weather;
  /** The shape of what is loading. Without it there is a spinner. */
  skeleton?: ReactNode;
  /** Keeps to a line or two, as a sheet must. */
  compact?: boolean;
  children: (view: View) => ReactNode;
}

/** Draws its children from a view that has not run out, under any warning about it. Otherwise it offers a way on. */
export function WeatherGate({ weather, skeleton, compact, children }: WeatherGateProps): ReactNode {
  const colors = useColors();
  const { loading } = useText(commonText);
  const { runOut } = useText(weatherText);
  const retry = (): void => void weather.refresh();
  const waiting = skeleton ?? (
    <ActivityIndicator aria-label={loading} color={colors.muted} style={{ flexGrow: 1 }} />
  );
  const { kind, view, trouble } = weather;

  if (kind === 'loading' || (view?.status === 'runOut' && weather.fetching)) return waiting;
  if (compact) {
    return (
      <>
        {trouble && <TroubleBanner trouble={trouble} view={view} onRetry={retry} />}
        {view && (view.status === 'runOut' ? <Text weight="semibold">{runOut}</Text> : children(view))}
      </>
    );
  }
  if (kind === 'unavailable') return <Unavailable trouble={trouble} onRetry={retry} />;
  return (
    <>
      <ClockBanner />
      <StaleBanner view={view} offline={trouble === 'offline'} />
      {view.status === 'runOut' ? <RunOut onRetry={retry} /> : children(view)}
    </>
  );
}
