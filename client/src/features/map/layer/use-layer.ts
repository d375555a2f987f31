import { MINUTE_MS } from '@windchill/core/forecast/local-time';
import { frameAt } from '@windchill/core/layer/frames';
import type { Frame, Layer } from '@windchill/core/layer/schema';
import type { Tile } from '@windchill/core/layer/tile';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePicture } from './use-picture';
import type { Resource } from '../../../state/forecasts/resources';
import { useResource } from '../../../state/forecasts/use-resource';
import { useStore } from '../../../state/store-context';
import { useNow } from '../../../state/use-now';
import { useOnline } from '../../../state/use-online';
import { useChosenMs } from '../../../weather/time-control/use-chosen-time';
import type { Picture } from '../surface/contract';

const SWITCH = 'mapLayer';

const LAYER: Resource<Layer, null> = {
  name: 'layer',
  keyOf: () => [],
  fetch: (ports) => ports.layer.getLayer(),
  freshMs: 10 * MINUTE_MS,
};

export interface LayerState {
  on: boolean;
  toggle(): void;
  /** What the map shows, or is about to. */
  shown: { layer: Layer; frame: Frame } | undefined;
  picture: Picture;
  loading: boolean;
  /** Why colours are missing. `outOfReach`: the layer has no frame for this time. */
  trouble: 'offline' | 'failed' | 'incomplete' | 'outOfReach' | null;
  retry(): void;
}

/** On unless the person has switched it off. Undefined until that is known. */
function useSwitch(): [boolean | undefined, () => void] {
  const { deviceState } = useStore().ports.storage;
  const [on, setOn] = useState<boolean>();
  useEffect(() => {
    void deviceState
      .get(SWITCH)
      .catch(() => true)
      .then((stored) => setOn(stored !== false));
  }, [deviceState]);

  function toggle(): void {
    setOn(!on);
    // Unsaved, the choice still holds until the app is closed.
    deviceState.set(SWITCH, !on).catch(() => undefined);
  }
  return [on, toggle];
}

/** The layer at the chosen time. */
export function useLayer(inView: Tile[]): LayerState {
  const [on, toggle] = useSwitch();
  const online = useOnline();
  const nowMs = useNow();
  const ms = useChosenMs() ?? nowMs;
  const list = useResource(LAYER, null, { fetch: useIsFocused() && on === true });
  const layer = on ? list.data : undefined;
  const frame = layer && frameAt(layer, ms);
  const { picture, loading, incomplete, retry } = usePicture(frame, inView);

  function troubleOf(): LayerState['trouble'] {
    if (!on || (frame && !incomplete)) return null;
    if (!online) return 'offline';
    if (frame) return 'incomplete';
    if (list.failed) return 'failed';
    return layer ? 'outOfReach' : null;
  }

  return {
    on: on !== false,
    toggle,
    shown: frame && { layer, frame },
    picture,
    loading: frame ? loading : on !== false && (list.fetching || !(layer || list.failed)),
    trouble: troubleOf(),
    retry() {
      // The run whose tiles are missing may have been replaced.
      void list.refresh({ reuse: false });
      retry();
    },
  };
}
