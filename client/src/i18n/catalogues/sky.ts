import { catalogue } from '../catalogue';
import { en } from '../en/sky';
import { fr } from '../fr/sky';

export const skyText = catalogue({ en, fr });
