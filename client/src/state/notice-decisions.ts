import { type Decision, DecisionSchema } from '@windchill/core/plan/notices';
import * as v from 'valibot';

import type { Ports } from '../ports';

const STORED_AS = 'noticeDecisions';
const DecisionsSchema = v.fallback(v.array(DecisionSchema), []);

export async function readDecisions({ storage }: Ports): Promise<Decision[]> {
  return v.parse(DecisionsSchema, await storage.deviceState.get(STORED_AS));
}

export function storeDecisions({ storage }: Ports, decisions: Decision[]): Promise<void> {
  return storage.deviceState.set(STORED_AS, decisions);
}
