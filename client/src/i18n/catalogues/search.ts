import { catalogue } from '../catalogue';
import { en } from '../en/search';
import { fr } from '../fr/search';

export const searchText = catalogue({ en, fr });
