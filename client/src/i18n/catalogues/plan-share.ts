import { catalogue } from '../catalogue';
import { en } from '../en/plan-share';
import { fr } from '../fr/plan-share';

export const shareText = catalogue({ en, fr });
