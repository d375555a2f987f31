import type { Alert } from '@windchill/core/forecast/alerts';
import type { Language } from '@windchill/core/languages';
import type { Coordinates } from '@windchill/core/places/place';
import * as v from 'valibot';

import type { Upstream } from '../upstream/guard';
import { ifReadable } from '../upstream/if-readable';
import { InstantSchema } from '../upstream/request';

/** `near` is just across a border, which is drawn too coarsely to rule the agency out. */
export type Reach = 'inside' | 'near' | 'outside';

export interface AlertRequest {
  point: Coordinates;
  lang: Language;
  nowMs: number;
  /** Writes an instant on the point's own clock. */
  stamp: (ms: number) => string;
}

export interface AgencyAlerts {
  alerts: Alert[];
  /** Part of what the agency has for the point could not be read. */
  incomplete: boolean;
}

export interface AlertAgency extends Upstream {
  reach: (point: Coordinates) => Reach;
  /** Resolves to null where the agency says that the point is not its own. */
  fetchAlerts: (request: AlertRequest, signal: AbortSignal) => Promise<AgencyAlerts | null>;
}

/** Agencies are asked side by side, so the answer still comes within 8 s. */
export const DEADLINE_MS = 7000;

/** Null where the agency gives no end, and undefined where it cannot be read. */
export const EventEndSchema = ifReadable(v.nullable(InstantSchema));

/** Both agencies have renamed their cold alerts lately, so this goes by words and not by codes. */
export function isColdEvent(englishName: string): boolean {
  return /\bcold\b|wind chill|arctic outflow/i.test(englishName);
}
