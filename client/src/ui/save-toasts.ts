import { lightTap } from './haptics';
import { useText } from './preferences';
import { useToast } from './toast';
import { commonText } from '../i18n/catalogues/common';

type Outcome = Promise<keyof typeof commonText.en.saveOutcome>;

interface SaveToasts {
  saved(outcome: Outcome): void;
  removed(name: string, removal: { routines: string[]; undo(): Outcome }): void;
}

/** Says what became of saving or removing a place, alike on every screen. */
export function useSaveToasts(): SaveToasts {
  const text = useText(commonText);
  const toast = useToast();

  return {
    saved(outcome) {
      lightTap();
      void outcome.then((result) => toast({ message: text.saveOutcome[result] }));
    },
    removed(name, { routines, undo }) {
      const onPress = (): void =>
        void undo().then((result) => result !== 'saved' && toast({ message: text.saveOutcome[result] }));
      lightTap();
      const message = routines.length > 0 ? text.removedWithRoutines(name, routines) : text.removed(name);
      toast({ message, action: { label: text.undo, onPress } });
    },
  };
}
