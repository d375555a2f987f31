import type { ReactNode } from 'react';

/** A phone's system moves focus between screens by itself. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function useFocusReturn(): void {}
