import type { Attribution } from '@windchill/core/forecast/schema';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Buttons, BUTTONS_LENGTH, type ButtonsProps } from './buttons';
import { Credits } from './credits';
import { LayerCard, LayerTrouble } from './layer/layer-card';
import { useFloating } from './use-floating';
import { commonText } from '../../i18n/catalogues/common';
import { mapText } from '../../i18n/catalogues/map';
import type { Locating } from '../../state/use-locate';
import { useOnline } from '../../state/use-online';
import { Banner } from '../../ui/banner';
import { useWide } from '../../ui/layout';
import { LocationNotice } from '../../ui/location-notice';
import { goTo } from '../../ui/navigation';
import { useText } from '../../ui/preferences';
import { useTextScale } from '../../ui/text-scale';
import { radius, space } from '../../ui/tokens';

export const CARD_WIDTH = 416;
const CREDITS_HEIGHT = 48;
/** What the card leaves of the map above it, for the buttons, the credits and a place to tap. */
const LEAST_OPEN_HEIGHT = 210;
const LEAST_CARD_HEIGHT = 130;
const APPLE_NOTICE_HEIGHT = 24;

interface OverlayProps extends ButtonsProps {
  /** The map's, once it is known. */
  height: number | undefined;
  sheetHeight: number;
  /** Of the markers' weather, and of the map. */
  credits: Attribution[][];
  locating: Locating;
  /** How much of the map the sheet and the card take together. */
  onCovered: (height: number) => void;
}

/** The buttons, notices, credits and card that float over the map, clear of the sheet. */
export function Overlay({
  height = Infinity,
  sheetHeight,
  credits,
  locating,
  onCovered,
  ...buttons
}: OverlayProps): ReactNode {
  const floating = useFloating();
  const text = useText(mapText);
  const { calculator } = useText(commonText);
  const { top, left, right } = useSafeAreaInsets();
  const online = useOnline();
  const wide = useWide();
  const scale = useTextScale();
  const [cardHeight, setCardHeight] = useState(0);

  const cardRoom = height - top - sheetHeight - LEAST_OPEN_HEIGHT - CREDITS_HEIGHT * (scale - 1);
  // A sheet that leaves little room speaks for itself: it has its own time, credit and offline notice.
  const crowded = sheetHeight > 0 && cardRoom < cardHeight;
  const maxHeight = Math.max(LEAST_CARD_HEIGHT, cardRoom);
  const covered = sheetHeight + (crowded ? 0 : Math.min(cardHeight, maxHeight) + CREDITS_HEIGHT * scale);
  const low = height - top - (wide ? 0 : covered) < BUTTONS_LENGTH + 2 * space.xl;
  // With little room, one notice of being offline is enough.
  const offline = !online && sheetHeight === 0 && !(low && buttons.layer.trouble === 'offline');
  const troubleAlone = crowded && buttons.layer.trouble !== null;
  const toCalculator = { label: calculator, onPress: () => goTo('/calculator') };
  useEffect(() => {
    if (cardHeight > 0) onCovered(covered);
  }, [cardHeight, covered, onCovered]);

  return (
    <View style={[styles.overlay, { top, left, right, bottom: sheetHeight }]}>
      <View style={[styles.top, !low && styles.sideBySide]}>
        <Buttons {...buttons} inRow={low} onLocate={locating.locate} />
        <ScrollView
          style={[
            styles.notices,
            (offline || troubleAlone || locating.status !== 'idle') && { boxShadow: floating.boxShadow },
          ]}
          contentContainerStyle={styles.stack}
          bounces={false}
        >
          <LocationNotice {...locating} />
          {offline && <Banner stale icon={WifiOff} message={text.offline} action={toCalculator} />}
          {troubleAlone && <LayerTrouble {...buttons.layer} />}
        </ScrollView>
      </View>
      {!crowded && (
        <>
          <Credits groups={credits} />
          {/* Without a graphics card, Chromium leaves a hole in the map for a scroller that is opaque itself. */}
          <View style={[styles.card, floating]}>
            <ScrollView
              style={[styles.card, Number.isFinite(maxHeight) && { maxHeight }]}
              bounces={false}
              onContentSizeChange={(_width, contentHeight) => setCardHeight(contentHeight)}
            >
              <LayerCard
                {...buttons.layer}
                offlineAction={offline || sheetHeight > 0 ? undefined : toCalculator}
              />
            </ScrollView>
          </View>
          {Platform.OS === 'ios' && sheetHeight === 0 && <View style={styles.appleNotice} />}
        </>
      )}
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
  card: { flexGrow: 0, flexShrink: 1, maxWidth: CARD_WIDTH, borderRadius: radius.card },
  appleNotice: { height: APPLE_NOTICE_HEIGHT, pointerEvents: 'none' },
});
