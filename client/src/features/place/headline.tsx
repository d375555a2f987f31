import type { Hour } from '@windchill/core/forecast/hours';
import type { Measurement } from '@windchill/core/forecast/measured';
import type { View as ForecastView } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { headlineRemarks, isWetLater, limitBadge } from './headline-wording';

import { commonText } from '../../i18n/catalogues/common';
import { placeText } from '../../i18n/catalogues/place';
import { weatherText } from '../../i18n/catalogues/weather';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { goTo } from '../../ui/navigation';
import { useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { HeroCard } from '../../weather/hero-card';
import { HourSkyIcon } from '../../weather/sky-icon';
import { useLimit } from '../../weather/use-limit';
import { stationNote } from '../../weather/wording/measured';
import { describeSkyAhead } from '../../weather/wording/sky';
import { forecastLabel } from '../../weather/wording/source';

function Conditions({ hour, ink }: { hour: Hour; ink: string }): ReactNode {
  const format = useFormat();
  const text = useText(weatherText);
  const gusts = hour.gustKmh !== undefined && format.speed(hour.gustKmh);
  const facts = [
    hour.kind === 'windChill' && {
      name: text.air,
      shown: format.temp(hour.tempC),
    },
    { name: text.wind, shown: format.wind(hour) },
    gusts !== false && { name: text.gusts, shown: gusts },
  ].filter((fact) => fact !== false);
  return (
    <Statement
      says={format.aloud(...facts.map(({ name, shown }) => `${name} ${shown}`))}
      style={styles.facts}
    >
      {facts.map(({ name, shown }) => (
        <View key={name} style={styles.fact}>
          <Text size="fine" color={ink}>
            {name}
          </Text>
          <Text size="heading" weight="semibold" color={ink}>
            {shown}
          </Text>
        </View>
      ))}
    </Statement>
  );
}

interface HeadlineProps {
  place: Place;
  view: ForecastView;
  station: Measurement | undefined;
}

export function Headline({ place, view, station }: HeadlineProps): ReactNode {
  const format = useFormat();
  const text = useText(weatherText);
  const { runOutBody } = useText(placeText);
  const { calculator } = useText(commonText);
  const limit = useLimit();
  const hour = view.headline?.hour;
  if (hour) {
    const sky = describeSkyAhead(view, format);
    return (
      <HeroCard
        exposure={hour}
        qualifier={forecastLabel(view, format)}
        badge={limitBadge(view, limit, format)}
        sky={
          sky && {
            ...sky,
            icon: (ink) => <HourSkyIcon hour={hour} place={place} size={54} strokeWidth={1.4} color={ink} />,
          }
        }
        remarks={[stationNote(station, view, limit, format), ...headlineRemarks(view, limit, format)]}
        wetLater={isWetLater(view)}
        footer={(ink) => <Conditions hour={hour} ink={ink} />}
      />
    );
  }
  return (
    <Card title={text.noForecastThisHour}>
      <Text tone="muted">{runOutBody}</Text>
      <Button kind="secondary" label={calculator} onPress={() => goTo('/calculator')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, rowGap: space.s, maxWidth: 360 },
  fact: { flexGrow: 1, maxWidth: '100%' },
});
