import { forecastEndMs, type Present, presentOf } from '@windchill/core/forecast/present';
import type { Coordinates } from '@windchill/core/places/place';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Reading } from './reading';
import { commonText } from '../../../i18n/catalogues/common';
import { mapText } from '../../../i18n/catalogues/map';
import { placeText } from '../../../i18n/catalogues/place';
import { weatherText } from '../../../i18n/catalogues/weather';
import type { Format } from '../../../i18n/format/format';
import { useForecast } from '../../../state/forecasts/use-forecast';
import { useNow } from '../../../state/use-now';
import { useOnline } from '../../../state/use-online';
import { Banner } from '../../../ui/banner';
import { Fill, Row } from '../../../ui/layout';
import { goTo } from '../../../ui/navigation';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { radius, space } from '../../../ui/tokens';
import { Credit } from '../../../weather/credit';

function Skeleton(): ReactNode {
  const colors = useColors();
  const { loading } = useText(commonText);
  const bar = (width: DimensionValue, height: number): ReactNode => (
    <View style={{ width, height, borderRadius: radius.control, backgroundColor: colors.line }} />
  );
  return (
    <View accessible role="progressbar" aria-label={loading} style={styles.stack}>
      <Row>
        <Fill style={styles.stack}>
          {bar('35%', 13)}
          {bar('70%', 16)}
        </Fill>
        {bar(72, 52)}
      </Row>
      {bar('80%', 16)}
    </View>
  );
}

/** Across a change of the clocks, `moment` has already given the offset. */
function dataTime({ asOf, now }: Present, format: Format): string {
  const time = format.moment(asOf, now);
  return asOf.offsetMin === now.offsetMin ? format.zoned(time, asOf) : time;
}

export function PointWeather({ point }: { point: Coordinates }): ReactNode {
  const format = useFormat();
  const { retry, calculator } = useText(commonText);
  const { noConnection } = useText(mapText);
  const { offline: offlineSince, refreshFailed } = useText(placeText);
  const { unavailable, noForecastThisHour, runOut } = useText(weatherText);
  const online = useOnline();
  const nowMs = useNow();
  const { forecast, fetching, trouble, refresh } = useForecast(point);
  if (!forecast && (fetching || !trouble)) return <Skeleton />;

  const present = forecast && presentOf(forecast, nowMs);
  const messages = present
    ? { offline: offlineSince(dataTime(present, format)), failed: refreshFailed }
    : { offline: noConnection, failed: unavailable };
  return (
    <View style={styles.stack}>
      {trouble && (
        <Banner
          stale={trouble === 'offline' || present?.stale}
          icon={trouble === 'offline' ? WifiOff : CloudOff}
          message={messages[trouble === 'offline' ? trouble : 'failed']}
          action={
            online
              ? { label: retry, onPress: () => void refresh() }
              : { label: calculator, onPress: () => goTo('/calculator') }
          }
        />
      )}
      {present && (
        <>
          {present.headline ? (
            <Reading present={present} hour={present.headline.hour} />
          ) : (
            <Text weight="semibold">{nowMs < forecastEndMs(forecast) ? noForecastThisHour : runOut}</Text>
          )}
          <Credit attribution={forecast.attribution} present={present} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.s } });
