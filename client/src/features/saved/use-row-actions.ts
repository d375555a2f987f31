import { nameAmong, type SavedPlace } from '@windchill/core/places/place';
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
  /** Null for the person's own. */
  setShownOrder(order: SavedPlace[] | null): void;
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
  const [editing, setEditing] = useState<Omit<PlaceDialogProps, 'onClose' | 'onDelete'> | null>(null);
  const [focus, setFocus] = useState<{ id?: string } | null>(null);
  const anchors = useRef(new Map<string | undefined, View | null>());
  const shownOrder = useRef<SavedPlace[]>(null);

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
    edit: (place, firstStep) => setEditing({ place, firstStep, movable: !shownOrder.current }),
    remove: (place) => toasts.removed(nameAmong(user.current().data.saved, place), places.remove(place.id)),
    setAnchor: (id, view) => void anchors.current.set(id, view),
    setShownOrder: (order) => void (shownOrder.current = order),
  };

  return {
    actions,
    dialog: editing && {
      ...editing,
      onClose: () => close(editing.place),
      onDelete() {
        const rows = shownOrder.current ?? user.current().data.saved;
        const index = rows.findIndex(({ id }) => id === editing.place.id);
        actions.remove(editing.place);
        close(rows[index + 1] ?? rows[index - 1]);
      },
    },
  };
}
