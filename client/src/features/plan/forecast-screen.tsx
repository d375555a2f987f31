import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Weather } from './forecast-gate';
import { commonText } from '../../i18n/catalogues/common';
import { planText } from '../../i18n/catalogues/plan';
import { dotted } from '../../i18n/format/format';
import { useFormat, useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Credit } from '../../weather/credit';
import { StaleBanner } from '../../weather/stale-banner';

interface ForecastScreenProps {
  weather: Weather;
  title: string;
  back?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

/** Puts the place, the data's age and the credit above everything that is drawn from the forecast. */
export function ForecastScreen({ weather, children, ...header }: ForecastScreenProps): ReactNode {
  const format = useFormat();
  const { note } = useText(planText);
  const { disclaimer } = useText(commonText);
  const { place, forecast, present, offline } = weather;
  const clock = format.zoned(format.weekdayTime(present.now), present.now);
  return (
    <Screen back columns {...header} subtitle={dotted(place.name, clock)}>
      <StaleBanner present={present} offline={offline} />
      <View style={styles.print}>
        <Credit attribution={forecast.attribution} present={present} />
      </View>
      {children}
      <View style={styles.print}>
        {[note, disclaimer].map((line) => (
          <Text key={line} size="fine" tone="muted">
            {line}
          </Text>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  print: { paddingHorizontal: 6, gap: space.s },
});
