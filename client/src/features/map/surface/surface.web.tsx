import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Canvas } from './canvas';
import type { SurfaceProps } from './contract';
import type { Engine } from './engine';
import { commonText } from '../../../i18n/catalogues/common';
import { mapText } from '../../../i18n/catalogues/map';
import { createLoader, useLoader } from '../../../state/loader';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { goTo } from '../../../ui/navigation';
import { useColors, useText } from '../../../ui/preferences';
import { Page } from '../../../ui/screen';

async function loadEngine(): Promise<Engine> {
  const workerUrl = require.unstable_resolveWorker('maplibre-gl/dist/maplibre-gl-worker.mjs');
  // MapLibre would fetch its worker only later, and stay blank for good if that failed.
  const worker = fetch(workerUrl).then((response) => {
    if (!response.ok) throw new Error(`The map's worker answered ${response.status}`);
    return response.blob();
  });
  const [{ startEngine }] = await Promise.all([import('./engine'), worker]);
  return startEngine(workerUrl);
}

const engineLoader = createLoader(loadEngine);

export function Surface(props: SurfaceProps): ReactNode {
  const colors = useColors();
  const text = useText(mapText);
  const common = useText(commonText);
  const [drawable, setDrawable] = useState(true);
  const engine = useLoader(engineLoader);

  if (engine.status === 'loaded' && drawable)
    return <Canvas {...props} engine={engine.value} onNoGraphics={() => setDrawable(false)} />;
  if (engine.status !== 'failed' && drawable) {
    return (
      <ActivityIndicator aria-label={common.loading} color={colors.accent} style={StyleSheet.absoluteFill} />
    );
  }
  return (
    <Page>
      <EmptyState icon={drawable ? CloudOff : MapPinOff} {...(drawable ? text.notLoaded : text.noGraphics)}>
        {drawable && <Button label={common.retry} onPress={engineLoader.load} />}
        <Button
          kind={drawable ? 'raised' : 'primary'}
          label={common.search}
          onPress={() => router.navigate('/search')}
        />
        {drawable && <Button kind="raised" label={common.calculator} onPress={() => goTo('/calculator')} />}
      </EmptyState>
    </Page>
  );
}
