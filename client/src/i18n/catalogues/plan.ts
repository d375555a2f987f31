import { catalogue } from '../catalogue';
import { en } from '../en/plan';
import { fr } from '../fr/plan';

export const planText = catalogue({ en, fr });
