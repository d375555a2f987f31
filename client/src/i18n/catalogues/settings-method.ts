import { catalogue } from '../catalogue';
import { en } from '../en/settings-method';
import { fr } from '../fr/settings-method';

export const methodText = catalogue({ en, fr });
