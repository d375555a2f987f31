import { catalogue } from '../catalogue';
import { en } from '../en/backup';
import { fr } from '../fr/backup';

export const backupText = catalogue({ en, fr });
