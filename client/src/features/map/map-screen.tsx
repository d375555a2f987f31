import { creditsOf } from '@windchill/core/forecast/credits';
import { type Coordinates, isSamePlace, wrapLongitude } from '@windchill/core/places/place';
import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Size } from './camera';
import { tilesInView } from './layer/tiles-in-view';
import { useLayer } from './layer/use-layer';
import { SavedMarker } from './markers/saved-marker';
import { type SavedWeather, useMarkers } from './markers/use-markers';
import { CARD_WIDTH, Overlay } from './overlay';
import { Pin } from './pin';
import { PointSheet } from './sheet/point-sheet';
import type { Mark } from './surface/contract';
import { Surface } from './surface/surface';
import { useCamera } from './use-camera';
import { commonText } from '../../i18n/catalogues/common';
import { useCachedForecasts } from '../../state/forecasts/use-cached-forecasts';
import { useLocate } from '../../state/use-locate';
import { useUserData } from '../../state/user/use-user-data';
import { usePageTitle } from '../../ui/page-title';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';

function MapOfCold(savedWeather: SavedWeather): ReactNode {
  const colors = useColors();
  const { map: title } = useText(commonText);
  const screen = useWindowDimensions();
  const camera = useCamera();
  const [pin, setPin] = useState<Coordinates | null>(null);
  const [view, setView] = useState<Size>();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [covered, setCovered] = useState(0);
  const layer = useLayer(tilesInView(camera.settled, view ?? screen));
  const groups = useMarkers(savedWeather, camera.settled.zoom);
  const markerCredits = creditsOf(groups.map(([{ glance }]) => glance?.source));
  usePageTitle(title);

  const locating = useLocate((fix) => {
    camera.show(fix);
    setPin(fix);
  });

  function pick({ lat, lon }: Coordinates): void {
    locating.cancel();
    setPin({ lat, lon: wrapLongitude(lon) });
  }

  function close(): void {
    setPin(null);
    setSheetHeight(0);
  }

  const navigation = useNavigation();
  const onLeave = useEffectEvent(() => {
    locating.cancel();
    close();
  });
  useEffect(() => navigation.addListener('blur', () => onLeave()), [navigation]);

  const reveal = useEffectEvent(camera.reveal);
  useEffect(() => {
    if (view && covered > 0) reveal(pin, view, { width: CARD_WIDTH, height: covered });
  }, [pin, view, covered]);

  // The pin marks a place that a group hides, since the group's number is another's.
  const picked = pin && groups.find(([{ place }]) => isSamePlace(place, pin));
  const marks = groups.map((group): Mark => {
    const [{ place }, ...others] = group;
    function onPress(): void {
      if (
        !camera.spread(
          place,
          others.map((other) => other.place),
        )
      )
        pick(place);
    }
    const marker = <SavedMarker group={group} picked={group === picked} onPress={onPress} />;
    return { id: place.id, point: place, view: marker, onPress };
  });
  const pins = pin && !picked ? [{ id: 'pin', point: pin, view: <Pin />, raised: true }] : [];

  return (
    <GestureHandlerRootView
      role="main"
      style={[styles.screen, { backgroundColor: colors.background }]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setView(nativeEvent.layout)}
    >
      <Text heading={1} style={styles.unseen}>
        {title}
      </Text>
      <Surface
        target={camera.target}
        marks={[...marks, ...pins]}
        picture={layer.picture}
        onSettle={camera.onSettle}
        onPick={(point) => (point ? pick(point) : close())}
      >
        {(credits) => (
          <Overlay
            height={view?.height}
            sheetHeight={sheetHeight}
            credits={[markerCredits, credits]}
            layer={layer}
            onCovered={setCovered}
            locating={locating}
            onZoom={camera.zoomBy}
            onPickCentre={() => pick(camera.centre())}
          />
        )}
      </Surface>
      {pin && <PointSheet point={pin} mapHeight={view?.height} onHeight={setSheetHeight} onClose={close} />}
    </GestureHandlerRootView>
  );
}

/** Apart, so that a pan or a change of tab does not go through every place's query. */
export function MapScreen(): ReactNode {
  // In an order of its own, so that dragging a row in Saved redraws no marker.
  const saved = useUserData((data) => [...data.saved].sort((a, b) => b.lat - a.lat || a.lon - b.lon));
  return <MapOfCold saved={saved} cached={useCachedForecasts(saved)} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
