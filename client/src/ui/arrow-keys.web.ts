import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Arrow keys choose the neighbour in a group of radios or tabs, as the ARIA patterns promise. */
export const arrowKeys: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const step = STEPS[event.key];
    const items = [...event.currentTarget.querySelectorAll<HTMLElement>('[role="radio"], [role="tab"]')];
    const index = items.findIndex((item) => item === event.target);
    if (!step || index < 0) return;
    event.preventDefault();
    const next = items.at((index + step) % items.length);
    next?.focus();
    next?.click();
  },
};
