import { fromMetres, type TempUnit } from '@windchill/core/exposure/units';
import { HEIGHT, readQuantity, type Typed } from '@windchill/core/input/quantity';
import type { Place } from '@windchill/core/places/place';
import { type ReactNode, useState } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { heightText } from '../../i18n/catalogues/height';
import { useStore } from '../../state/store-context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { ErrorText } from '../../ui/error-text';
import { NumberField } from '../../ui/number-field';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

interface HeightFormProps {
  place: Place;
  /** What the field starts with. */
  startM: number | undefined;
  onClose: () => void;
}

export function HeightForm({ place, startM, onClose }: HeightFormProps): ReactNode {
  const { places } = useStore();
  const format = useFormat();
  const text = useText(heightText);
  const common = useText(commonText);
  const toast = useToast();
  const unit = format.tempUnit;
  const [typed, setTyped] = useState<Typed<TempUnit>>({
    text: startM === undefined ? '' : format.number(fromMetres(startM, unit)),
    unit,
  });
  const [tried, setTried] = useState(false);
  const read = readQuantity(HEIGHT, typed);

  // A failed write reports itself.
  async function store(elevationM: number | undefined): Promise<void> {
    onClose();
    if (!(await places.setElevation(place, elevationM))) return;
    toast({
      message: elevationM === undefined ? text.cleared : text.set(format.height(elevationM)),
      action: { label: common.undo, onPress: () => void places.setElevation(place, place.elevationM) },
    });
  }

  function save(): void {
    setTried(true);
    if (read.kind === 'value') void store(read.metric);
  }

  return (
    <Dialog form title={text.setOne} onClose={onClose}>
      <NumberField
        label={text.height}
        quantity={HEIGHT}
        unit={unit}
        symbol={format.heightSymbol}
        value={typed}
        onChange={setTyped}
        onSubmit={save}
        autoFocus
      />
      {tried && read.kind === 'unfinished' && <ErrorText message={common.notANumber} />}
      <Text size="secondary" tone="muted">
        {text.explanation}
      </Text>
      <Button label={common.save} onPress={save} />
      <Button kind="secondary" label={common.cancel} onPress={onClose} />
      {place.elevationM !== undefined && (
        <Button kind="plain" label={text.clear} onPress={() => void store(undefined)} />
      )}
    </Dialog>
  );
}
