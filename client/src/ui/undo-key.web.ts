import { useEffect } from 'react';

/** Ctrl-Z or ⌘Z, because a toast's button is a long way off by Tab. A field keeps the key for its own text. */
export function useUndoKey(undo: (() => void) | undefined): void {
  useEffect(() => {
    function onKeyDown(event: KeyboardEvent): void {
      const pressed = event.key === 'z' && (event.ctrlKey || event.metaKey);
      if (!undo || !pressed || event.target instanceof HTMLInputElement) return;
      event.preventDefault();
      undo();
    }
    addEventListener('keydown', onKeyDown);
    return () => removeEventListener('keydown', onKeyDown);
  }, [undo]);
}
