import { catalogue } from '../catalogue';
import { en } from '../en/measured';
import { fr } from '../fr/measured';

export const measuredText = catalogue({ en, fr });
