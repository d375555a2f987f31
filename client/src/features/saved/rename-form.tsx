import { checkName, type SavedPlace } from '@windchill/core/places/place';
import { type ReactNode, useState } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { useStore } from '../../state/store-context';
import { Button } from '../../ui/button';
import { useText } from '../../ui/preferences';
import { TextField } from '../../ui/text-field';

/** Stays open until the name is stored, so that a failed write loses no typing. */
export function RenameForm({ place, onClose }: { place: SavedPlace; onClose: () => void }): ReactNode {
  const { places } = useStore();
  const text = useText(savedText);
  const common = useText(commonText);
  const [typed, setTyped] = useState(place.name);
  const [refusal, setRefusal] = useState<string>();
  const checked = checkName(typed);

  function change(name: string): void {
    setTyped(name);
    setRefusal(undefined);
  }

  async function submit(): Promise<void> {
    if (checked.kind !== 'ok') setRefusal(common.badName[checked.kind]);
    else if (await places.rename(place.id, checked.name)) onClose();
    else setRefusal(common.saveOutcome.notStored);
  }

  return (
    <>
      <TextField
        label={text.name}
        value={typed}
        error={checked.kind === 'tooLong' ? common.badName.tooLong : refusal}
        onChangeText={change}
        onSubmitEditing={() => void submit()}
        // react-native-web does not know `submitBehavior`.
        blurOnSubmit={false}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
      />
      <Button label={common.save} onPress={() => void submit()} />
      <Button kind="secondary" label={common.cancel} onPress={onClose} />
    </>
  );
}
