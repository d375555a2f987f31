import { catalogue } from '../catalogue';
import { en } from '../en/shell';
import { fr } from '../fr/shell';

export const shellText = catalogue({ en, fr });
