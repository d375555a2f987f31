import { catalogue } from '../catalogue';
import { en } from '../en/outing';
import { fr } from '../fr/outing';

/** Routines and windows, as Place, Plan and notifications word them. */
export const outingText = catalogue({ en, fr });
