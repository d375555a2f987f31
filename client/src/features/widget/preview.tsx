import { viewOf } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tile, TILE_HEIGHT } from './tile';
import { widgetSetupText } from '../../i18n/catalogues/widget-setup';
import { useNow } from '../../state/use-now';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { PAGE_WIDTH, space } from '../../ui/tokens';
import { Credit } from '../../weather/credit';
import { useWeather } from '../../weather/use-weather';
import { type WidgetSubject, widgetTimeline } from '../../weather/wording/widget-timeline';

const LEAST_MEDIUM_WIDTH = 330;

/** Both sizes, drawn from the timeline that the phone's widgets get. */
export function Preview({ place, forecast }: WidgetSubject): ReactNode {
  const text = useText(widgetSetupText);
  const nowMs = useNow();
  const scale = useTextScale();
  const [{ snapshot }] = widgetTimeline({ place, forecast }, useFormat(), nowMs);
  const room = Math.min(useWindowDimensions().width, PAGE_WIDTH.narrow) - 2 * space.l;
  const beside = room - TILE_HEIGHT - space.m;
  const oneRow = beside >= LEAST_MEDIUM_WIDTH;
  return (
    <>
      <View style={styles.tiles}>
        <Tile size="small" width={TILE_HEIGHT} snapshot={snapshot} />
        {!oneRow && (
          <View style={[styles.caption, { flexBasis: 100 * scale }]}>
            <Text weight="semibold">{text.preview}</Text>
            <Text size="secondary" tone="muted">
              {text.sizes}
            </Text>
          </View>
        )}
        <Tile size="medium" width={oneRow ? LEAST_MEDIUM_WIDTH : room} snapshot={snapshot} />
      </View>
      {forecast && <Credit view={viewOf(forecast, nowMs)} />}
    </>
  );
}

export function PlacePreview({ place }: { place: Place }): ReactNode {
  return <Preview place={place} forecast={useWeather(place).view?.forecast} />;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
  caption: { flexGrow: 1, flexShrink: 1, gap: space.xs, paddingLeft: space.xs },
});
