import { catalogue } from '../catalogue';
import { en } from '../en/plan-brief';
import { fr } from '../fr/plan-brief';

/** The few words of planning that Place needs. The rest load with the plan. */
export const briefText = catalogue({ en, fr });
