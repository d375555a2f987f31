import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || activeElement?.closest('[aria-hidden="true"]') !== null;
}

/** Moves focus to a screen's title when it opens, and back to where it was on return. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  const inSight = useIsFocused();
  const screen = useRef<HTMLDivElement>(null);
  const last = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!inSight || !isFocusLost()) return;
    last.current?.focus({ preventScroll: true });
    // Only the title of the tab in sight can take focus.
    for (const title of screen.current?.querySelectorAll('h1') ?? []) {
      if (!isFocusLost()) return;
      title.tabIndex = -1;
      title.focus({ preventScroll: true });
    }
  }, [inSight]);

  return (
    <div ref={screen} style={{ display: 'contents' }} onFocus={({ target }) => (last.current = target)}>
      {children}
    </div>
  );
}

/** Returns focus to what opened a dialog. `Modal` looks too late where a field inside has taken the focus itself. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (isFocusLost() && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
