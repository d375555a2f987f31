import { catalogue } from '../catalogue';
import { en } from '../en/height';
import { fr } from '../fr/height';

export const heightText = catalogue({ en, fr });
