import { catalogue } from '../catalogue';
import { en } from '../en/time-control';
import { fr } from '../fr/time-control';

export const timeControlText = catalogue({ en, fr });
