import { catalogue } from '../catalogue';
import { en } from '../en/notify';
import { fr } from '../fr/notify';

export const notifyText = catalogue({ en, fr });
