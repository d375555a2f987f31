import { catalogue } from '../catalogue';
import { en } from '../en/map';
import { fr } from '../fr/map';

export const mapText = catalogue({ en, fr });
