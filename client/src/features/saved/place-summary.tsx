import type { SavedPlace } from '@windchill/core/places/place';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { dotted, listed } from '../../i18n/format/format';
import { useFetchFailed } from '../../state/forecasts/use-saved-forecasts';
import { useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Pill } from '../../weather/pill';
import { useStoredView } from '../../weather/use-weather';
import { describeReading } from '../../weather/wording/reading';
import { forecastLabel, noReadingLine, updatedLine } from '../../weather/wording/source';

interface PlaceSummaryProps {
  place: SavedPlace;
  onPress: () => void;
  onLongPress: () => void;
}

/** A place's number for this minute, with what it is and how old. Where there is none, it says why. */
export function PlaceSummary({ place, ...presses }: PlaceSummaryProps): ReactNode {
  const format = useFormat();
  const { noForecast } = useText(savedText);
  const { loading } = useText(commonText);
  const scale = useTextScale();
  const view = useStoredView(place);
  const failed = useFetchFailed(place);

  const hour = view?.headline?.hour;
  const qualifier = view && forecastLabel(view, format);
  const provenance = view
    ? [format.zoned(format.time(view.now), view.now), updatedLine(view.source, view.now.ms, format)]
    : [format.area(place)];

  const words = hour && describeReading(hour, format);
  const absence = view ? noReadingLine(view, format) : failed ? noForecast : loading;
  const reason = words ? words.reason : absence;
  const verdict = dotted(dotted(words?.risk, reason) || words?.name, ...(words?.notes ?? []));

  const spoken = listed(place.name, words?.spoken, reason, qualifier, ...provenance);

  const shown = (
    <>
      <View style={[styles.lines, { flexBasis: 120 * scale }]}>
        <Text testID="saved-name" size="heading" weight="semibold">
          {place.name}
        </Text>
        <Text size="secondary">{dotted(verdict, qualifier)}</Text>
        <Text size="fine" tone={view?.stale ? 'stale' : 'muted'}>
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
