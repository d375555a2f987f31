import { type RefObject, useEffect, useState } from 'react';

/** Escape closes the sheet, and focus then returns to whatever opened it. */
export function useDismissal(onClose: () => void): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): unknown => key === 'Escape' && onClose();
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [onClose]);

  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );
}

export function useTitleFocus(title: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    title.current?.setAttribute('tabindex', '-1');
    // The sheet is still below the screen, and the browser would scroll the whole map to reach it.
    title.current?.focus({ preventScroll: true });
  }, [title]);
}
