import { catalogue } from '../catalogue';
import { en } from '../en/plan-forms';
import { fr } from '../fr/plan-forms';

export const formText = catalogue({ en, fr });
