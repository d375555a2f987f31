import type { Source } from '@windchill/core/forecast/source';
import type { View as ForecastView } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Credit } from './credit';
import { WeatherGate } from './gate/weather-gate';
import type { Weather } from './use-weather';
import { commonText } from '../i18n/catalogues/common';
import { placeText } from '../i18n/catalogues/place';
import { briefText } from '../i18n/catalogues/plan-brief';
import { dotted } from '../i18n/format/format';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { goTo } from '../ui/navigation';
import { useFormat, useText } from '../ui/preferences';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { space } from '../ui/tokens';

interface ForecastScreenProps extends Omit<ComponentProps<typeof Screen>, 'children'> {
  place: Place;
  weather: Weather;
  /** Where only some of the view's hours are shown, theirs. */
  sources?: readonly Source[];
  /** Puts the age and the credit under the content. A warning about them stays above it. */
  creditLast?: boolean;
  /** What does not need this place's forecast, shown while there is none. */
  meanwhile?: ReactNode;
  children: (view: ForecastView) => ReactNode;
}

/** Puts the place, the data's age and the credit above everything that is drawn from the forecast. */
export function ForecastScreen({
  place,
  weather,
  sources,
  creditLast,
  meanwhile,
  children,
  ...screen
}: ForecastScreenProps): ReactNode {
  const format = useFormat();
  const { note } = useText(briefText);
  const { disclaimer } = useText(commonText);
  const now = weather.view?.now;
  const finePrint = (
    <View style={styles.print}>
      {[note, disclaimer].map((line) => (
        <Text key={line} size="fine" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
  return (
    <Screen
      columns
      {...screen}
      subtitle={dotted(place.name, now && format.zoned(format.weekdayTime(now), now))}
    >
      {meanwhile}
      <WeatherGate weather={weather}>
        {(view) => (
          <>
            {creditLast && children(view)}
            <View style={styles.print}>
              <Credit view={view} sources={sources} />
            </View>
            {!creditLast && children(view)}
            {finePrint}
          </>
        )}
      </WeatherGate>
      {meanwhile ? finePrint : null}
    </Screen>
  );
}

/** Stands in for a forecast's screen until a place has been chosen. */
export function NoPlaceScreen(screen: ComponentProps<typeof Screen>): ReactNode {
  const { choose, chooseBody } = useText(placeText);
  const { goToStart } = useText(commonText);
  return (
    <Screen {...screen}>
      <EmptyState icon={MapPin} title={choose} body={chooseBody}>
        <Button label={goToStart} onPress={() => goTo('/')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  print: { paddingHorizontal: 6, gap: space.s },
});
