import type { SavedPlace } from '@windchill/core/places/place';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

import type { DialogStep, PlaceDialogProps } from './place-dialog';
import { useStore } from '../../state/store-context';
import { goTo } from '../../ui/navigation';
import { useSaveToasts } from '../../ui/save-toasts';

export interface RowActions {
  open(place: SavedPlace): void;
  edit(place: SavedPlace, step: DialogStep): void;
  remove(place: SavedPlace): void;
  /** Notes where focus goes when this place's dialog closes. */
  setAnchor(id: string, view: View | null): void;
}

function moveFocus(view: View | null): void {
  if (Platform.OS === 'web') view?.focus();
  else if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** After a dialog, focus returns to its row. If that was deleted it goes to a neighbour, or else to `page`. */
export function useRowActions(page: RefObject<View | null>): {
  actions: RowActions;
  dialog: PlaceDialogProps | null;
} {
  const { places, user } = useStore();
  const toasts = useSaveToasts();
  const [editing, setEditing] = useState<{ place: SavedPlace; firstStep: DialogStep } | null>(null);
  const [focus, setFocus] = useState<{ id?: string } | null>(null);
  const anchors = useRef(new Map<string | undefined, View | null>());

  useEffect(() => {
    if (focus) moveFocus(anchors.current.get(focus.id) ?? page.current);
  }, [focus, page]);

  function close(focusOn: SavedPlace | undefined): void {
    setEditing(null);
    setFocus({ id: focusOn?.id });
  }

  const actions: RowActions = {
    open(place) {
      places.view(place);
      goTo('/');
    },
    edit: (place, firstStep) => setEditing({ place, firstStep }),
    remove: ({ id, name }) => toasts.removed(name, places.remove(id)),
    setAnchor: (id, view) => void anchors.current.set(id, view),
  };

  return {
    actions,
    dialog: editing && {
      ...editing,
      onClose: () => close(editing.place),
      onDelete() {
        const { saved } = user.current().data;
        const index = saved.findIndex(({ id }) => id === editing.place.id);
        actions.remove(editing.place);
        close(saved[index + 1] ?? saved[index - 1]);
      },
    },
  };
}
