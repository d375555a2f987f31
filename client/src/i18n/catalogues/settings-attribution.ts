import { catalogue } from '../catalogue';
import { en } from '../en/settings-attribution';
import { fr } from '../fr/settings-attribution';

export const attributionText = catalogue({ en, fr });
