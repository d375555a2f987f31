import type { Site } from '@windchill/core/places/place';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { PointReading } from './reading';
import { commonText } from '../../../i18n/catalogues/common';
import { Fill, Row } from '../../../ui/layout';
import { useColors, useFormat, useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { radius, space } from '../../../ui/tokens';
import { Credit } from '../../../weather/credit';
import { WeatherGate } from '../../../weather/gate/weather-gate';
import { useChosenMs } from '../../../weather/time-control/use-chosen-time';
import { useLimit } from '../../../weather/use-limit';
import { useWeather } from '../../../weather/use-weather';
import { glanceAt } from '../../../weather/wording/glance';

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

export function PointWeather({ place }: { place: Site }): ReactNode {
  const format = useFormat();
  const chosenMs = useChosenMs();
  const limit = useLimit();
  return (
    <View style={styles.stack}>
      <WeatherGate compact weather={useWeather(place)} skeleton={<Skeleton />}>
        {(view) => {
          const { hour, ...glance } = glanceAt(view, chosenMs, limit, format);
          return (
            <>
              {hour ? (
                <PointReading {...glance} hour={hour} place={place} now={view.now} />
              ) : (
                <Text weight="semibold">{glance.remark}</Text>
              )}
              <Credit view={view} sources={[glance.source]} />
            </>
          );
        }}
      </WeatherGate>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.s } });
