import { catalogue } from '../catalogue';
import { en } from '../en/saved';
import { fr } from '../fr/saved';

export const savedText = catalogue({ en, fr });
