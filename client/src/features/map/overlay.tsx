import type { Attribution } from '@windchill/core/forecast/schema';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Credits } from './credits';
import { useFloating } from './use-floating';
import { commonText } from '../../i18n/catalogues/common';
import { mapText } from '../../i18n/catalogues/map';
import type { Locating } from '../../state/use-locate';
import { useOnline } from '../../state/use-online';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { LocationNotice } from '../../ui/location-notice';
import { goTo } from '../../ui/navigation';
import { useText } from '../../ui/preferences';
import { SettingsGear } from '../../ui/settings-gear';
import { useTextScale } from '../../ui/text-scale';
import { radius, space, TARGET } from '../../ui/tokens';

const COLUMN_HEIGHT = 5 * TARGET + 5 * space.m;
const CREDITS_HEIGHT = 48;

interface OverlayProps {
  /** The map's, once it is known. */
  height: number | undefined;
  /** How much of that the sheet takes. */
  coveredHeight: number;
  credits: Attribution[];
  locating: Locating;
  onZoom: (steps: number) => void;
  onPickCentre: () => void;
}

/** The buttons, notices and credits that float over the map, clear of the sheet. */
export function Overlay({
  height = Infinity,
  coveredHeight,
  credits,
  locating,
  onZoom,
  onPickCentre,
}: OverlayProps): ReactNode {
  const floating = useFloating();
  const text = useText(mapText);
  const { calculator } = useText(commonText);
  const { top, left, right } = useSafeAreaInsets();
  const online = useOnline();
  const low = height - top - coveredHeight < COLUMN_HEIGHT + CREDITS_HEIGHT * useTextScale();
  // A sheet that leaves little room speaks for itself: it has its own credit and offline notice.
  const crowded = low && coveredHeight > 0;
  const offline = !online && !crowded;
  const round = [floating, styles.round];

  return (
    <View style={[styles.overlay, { top, left, right, bottom: coveredHeight }]}>
      <View style={[styles.top, !low && styles.sideBySide]}>
        <View style={[styles.buttons, low && styles.row]}>
          <SettingsGear style={round} />
          <IconButton
            label={text.myLocation}
            icon={LocateFixed}
            tone="accent"
            onPress={locating.locate}
            style={round}
          />
          <View style={[round, low && styles.row]}>
            <IconButton label={text.zoomIn} icon={Plus} onPress={() => onZoom(1)} />
            <IconButton label={text.zoomOut} icon={Minus} onPress={() => onZoom(-1)} />
          </View>
          <IconButton label={text.pickCentre} icon={MapPin} onPress={onPickCentre} style={round} />
        </View>
        <ScrollView
          style={[
            styles.notices,
            (offline || locating.status !== 'idle') && { boxShadow: floating.boxShadow },
          ]}
          contentContainerStyle={styles.stack}
          bounces={false}
        >
          <LocationNotice {...locating} />
          {offline && (
            <Banner
              stale
              icon={WifiOff}
              message={text.offline}
              action={{ label: calculator, onPress: () => goTo('/calculator') }}
            />
          )}
        </ScrollView>
      </View>
      {!crowded && <Credits map={credits} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    zIndex: 1,
    padding: space.m,
    paddingBottom: space.s,
    gap: space.s,
    pointerEvents: 'box-none',
  },
  top: { flex: 1, alignItems: 'flex-end', gap: space.s, pointerEvents: 'box-none' },
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'flex-start', justifyContent: 'space-between' },
  buttons: { gap: space.m, pointerEvents: 'box-none' },
  row: { flexDirection: 'row-reverse' },
  round: { borderRadius: radius.round },
  // With large text they scroll, so that some of the map is left to tap.
  notices: {
    flexGrow: 0,
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    maxHeight: '50%',
    borderRadius: radius.control,
  },
  stack: { gap: space.s },
});
