import { type Coordinates, wrapLongitude } from '@windchill/core/places/place';
import { isAt } from '@windchill/core/user/user-data';
import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Size } from './camera';
import { Overlay } from './overlay';
import { Pin } from './pin';
import { SavedMarker } from './saved-marker';
import { PointSheet } from './sheet/point-sheet';
import type { Mark } from './surface/contract';
import { Surface } from './surface/surface';
import { useCamera } from './use-camera';
import { commonText } from '../../i18n/catalogues/common';
import { useLocate } from '../../state/use-locate';
import { useUserData } from '../../state/user/use-user-data';
import { useWide } from '../../ui/layout';
import { usePageTitle } from '../../ui/page-title';
import { useColors, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';

export function MapScreen(): ReactNode {
  const colors = useColors();
  const { map: title } = useText(commonText);
  const wide = useWide();
  const saved = useUserData((data) => data.saved);
  const camera = useCamera();
  const [pin, setPin] = useState<Coordinates | null>(null);
  const [view, setView] = useState<Size>();
  const [sheet, setSheet] = useState<Size>();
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
    setSheet(undefined);
  }

  const navigation = useNavigation();
  const onLeave = useEffectEvent(() => {
    locating.cancel();
    close();
  });
  useEffect(() => navigation.addListener('blur', () => onLeave()), [navigation]);

  const reveal = useEffectEvent(camera.reveal);
  useEffect(() => {
    if (pin && view && sheet) reveal(pin, view, sheet);
  }, [pin, view, sheet]);

  const isPicked = (place: Coordinates): boolean => pin !== null && isAt(place, pin);
  const marks = saved.map((place): Mark => ({
    id: place.id,
    point: place,
    view: <SavedMarker place={place} picked={isPicked(place)} onPress={() => pick(place)} />,
  }));
  const pins = pin && !saved.some(isPicked) ? [{ id: 'pin', point: pin, view: <Pin />, raised: true }] : [];

  return (
    <GestureHandlerRootView
      role="main"
      style={[styles.screen, { backgroundColor: colors.background }]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setView(nativeEvent.layout)}
    >
      <Text heading={1} style={styles.unseen}>
        {title}
      </Text>
      <Surface target={camera.target} marks={[...marks, ...pins]} onSettle={camera.onSettle} onPick={pick}>
        {(credits) => (
          <Overlay
            height={view?.height}
            coveredHeight={sheet && !wide ? sheet.height : 0}
            credits={credits}
            locating={locating}
            onZoom={camera.zoomBy}
            onPickCentre={() => pick(camera.centre())}
          />
        )}
      </Surface>
      {pin && <PointSheet point={pin} mapHeight={view?.height} onSize={setSheet} onClose={close} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
});
