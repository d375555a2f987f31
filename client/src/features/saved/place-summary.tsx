import { MAX_TEMP_C } from '@windchill/core/exposure/wind-chill';
import { forecastEndMs, presentOf } from '@windchill/core/forecast/present';
import type { SavedPlace } from '@windchill/core/places/place';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted, listed } from '../../i18n/format/format';
import { useCachedForecast } from '../../state/forecasts/use-forecast';
import { useFetchFailed } from '../../state/forecasts/use-saved-forecasts';
import { useNow } from '../../state/use-now';
import { useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Pill } from '../../weather/pill';
import { forecastLabel, spokenExposure, updatedLine } from '../../weather/wording/reading';

interface PlaceSummaryProps {
  place: SavedPlace;
  onPress: () => void;
  onLongPress: () => void;
}

/** A place's number for this minute, with what it is and how old. Where there is none, it says why. */
export function PlaceSummary({ place, ...presses }: PlaceSummaryProps): ReactNode {
  const format = useFormat();
  const words = useText(weatherText);
  const { noForecast } = useText(savedText);
  const { loading } = useText(commonText);
  const scale = useTextScale();
  const nowMs = useNow();
  const forecast = useCachedForecast(place);
  const failed = useFetchFailed(place);

  const present = forecast && presentOf(forecast, nowMs);
  const hour = present?.headline?.hour;
  const qualifier = present && forecastLabel(present, format);
  const provenance = present
    ? [format.zoned(format.time(present.now), present.now), updatedLine(present, format)]
    : [format.area(place)];

  function whyNoWindChill(): string | undefined {
    if (!forecast) return failed ? noForecast : loading;
    if (!hour) return nowMs < forecastEndMs(forecast) ? words.noForecastThisHour : words.runOut;
    if (hour.kind === 'tooWarm') return words.above(format.tempWithUnit(MAX_TEMP_C));
    return hour.kind === 'tooCalm' ? words.tooCalm : undefined;
  }
  const reason = whyNoWindChill();
  const verdict = dotted(hour?.category && words.risk[hour.category], reason) || words.windChill;

  const spoken = listed(place.name, hour && spokenExposure(hour, format), reason, qualifier, ...provenance);

  const shown = (
    <>
      <View style={[styles.lines, { flexBasis: 120 * scale }]}>
        <Text testID="saved-name" size="heading" weight="semibold">
          {place.name}
        </Text>
        <Text size="secondary">{dotted(verdict, qualifier)}</Text>
        <Text size="fine" tone={present?.stale ? 'stale' : 'muted'}>
          {dotted(...provenance)}
        </Text>
      </View>
      {hour && <Pill large exposure={hour} />}
    </>
  );
  // In a browser a label must repeat the visible text, which "minus 33" does not.
  return Platform.OS === 'web' ? (
    <Touchable {...presses} style={styles.target}>
      <Statement says={spoken} style={styles.summary}>
        {shown}
      </Statement>
    </Touchable>
  ) : (
    <Touchable {...presses} aria-label={spoken} style={[styles.target, styles.summary]}>
      {shown}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding is room for the focus ring.
  target: { flex: 1, paddingHorizontal: 6, marginHorizontal: -6, borderRadius: radius.control },
  summary: {
    minHeight: 80,
    flexDirection: 'row',
    // With large text the number goes above the words.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    alignContent: 'center',
    gap: 6,
    paddingVertical: space.m,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
});
