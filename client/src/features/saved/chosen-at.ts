import type { LocalTime } from '@windchill/core/forecast/local-time';
import { createContext } from 'react';

/** The chosen time on its own clock, or null for now. A context, so that the slider redraws summaries, not rows. */
export const ChosenAtContext = createContext<LocalTime | null>(null);
