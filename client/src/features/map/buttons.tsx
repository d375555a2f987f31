import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LayerState } from './layer/use-layer';
import { useFloating } from './use-floating';
import { mapText } from '../../i18n/catalogues/map';
import { mapLayerText } from '../../i18n/catalogues/map-layer';
import { IconButton } from '../../ui/button';
import { useText } from '../../ui/preferences';
import { SettingsGear } from '../../ui/settings-gear';
import { space, TARGET } from '../../ui/tokens';

export const BUTTONS_LENGTH = 6 * TARGET + 5 * space.s;

export interface ButtonsProps {
  layer: LayerState;
  onZoom: (steps: number) => void;
  onPickCentre: () => void;
}

export function Buttons({
  inRow,
  layer,
  onLocate,
  onZoom,
  onPickCentre,
}: ButtonsProps & { inRow: boolean; onLocate: () => void }): ReactNode {
  const floating = useFloating();
  const text = useText(mapText);
  const { toggle } = useText(mapLayerText);
  return (
    <View style={[styles.buttons, inRow ? styles.row : styles.column]}>
      <SettingsGear style={floating} />
      <IconButton label={text.myLocation} icon={LocateFixed} onPress={onLocate} style={floating} />
      <IconButton label={text.zoomIn} icon={Plus} onPress={() => onZoom(1)} style={floating} />
      <IconButton label={text.zoomOut} icon={Minus} onPress={() => onZoom(-1)} style={floating} />
      <IconButton label={text.pickCentre} icon={MapPin} onPress={onPickCentre} style={floating} />
      <IconButton
        label={toggle}
        icon={Layers}
        role="switch"
        aria-checked={layer.on}
        tone={layer.on ? 'accent' : 'muted'}
        filled={layer.on}
        onPress={layer.toggle}
        style={floating}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  column: { height: BUTTONS_LENGTH },
  row: { flexDirection: 'row-reverse', width: BUTTONS_LENGTH, maxWidth: '100%' },
});
