import { catalogue } from '../catalogue';
import { en } from '../en/alerts';
import { fr } from '../fr/alerts';

export const alertText = catalogue({ en, fr });
