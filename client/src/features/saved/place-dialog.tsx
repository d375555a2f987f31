import type { SavedPlace } from '@windchill/core/places/place';
import { type ReactNode, useState } from 'react';

import { PlaceMenu } from './place-menu';
import { RenameForm } from './rename-form';
import { savedText } from '../../i18n/catalogues/saved';
import { useDistinctName } from '../../state/user/use-user-data';
import { Dialog } from '../../ui/dialog';
import { useText } from '../../ui/preferences';

export type DialogStep = 'menu' | 'rename';

export interface PlaceDialogProps {
  place: SavedPlace;
  firstStep: DialogStep;
  /** The list is in the person's own order. */
  movable: boolean;
  onClose: () => void;
  onDelete: () => void;
}

/** One dialog for both steps, because iOS will not present a modal while it dismisses another. */
export function PlaceDialog({ place, firstStep, movable, onClose, onDelete }: PlaceDialogProps): ReactNode {
  const text = useText(savedText);
  const name = useDistinctName(place);
  const [renaming, setRenaming] = useState(firstStep === 'rename');
  return (
    <Dialog title={renaming ? text.rename : name} form={renaming} onClose={onClose}>
      {renaming ? (
        <RenameForm place={place} onClose={onClose} />
      ) : (
        <PlaceMenu
          place={place}
          movable={movable}
          onRename={() => setRenaming(true)}
          onDelete={onDelete}
          onClose={onClose}
        />
      )}
    </Dialog>
  );
}
