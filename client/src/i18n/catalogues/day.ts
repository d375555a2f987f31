import { catalogue } from '../catalogue';
import { en } from '../en/day';
import { fr } from '../fr/day';

export const dayText = catalogue({ en, fr });
