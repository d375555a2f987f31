import { catalogue } from '../catalogue';
import { en } from '../en/settings';
import { fr } from '../fr/settings';

export const settingsText = catalogue({ en, fr });
