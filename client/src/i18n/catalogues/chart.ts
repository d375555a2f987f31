import { catalogue } from '../catalogue';
import { en } from '../en/chart';
import { fr } from '../fr/chart';

export const chartText = catalogue({ en, fr });
