import { catalogue } from '../catalogue';
import { en } from '../en/common';
import { fr } from '../fr/common';

export const commonText = catalogue({ en, fr });
