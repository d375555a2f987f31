/** Only a browser has a key for undoing. */
export function useUndoKey(_undo: (() => void) | undefined): void {}
