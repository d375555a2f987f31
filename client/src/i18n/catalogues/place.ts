import { catalogue } from '../catalogue';
import { en } from '../en/place';
import { fr } from '../fr/place';

export const placeText = catalogue({ en, fr });
