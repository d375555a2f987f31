import { catalogue } from '../catalogue';
import { en } from '../en/settings-exposure';
import { fr } from '../fr/settings-exposure';

export const exposureText = catalogue({ en, fr });
