import { catalogue } from '../catalogue';
import { en } from '../en/settings-sources';
import { fr } from '../fr/settings-sources';

export const sourcesText = catalogue({ en, fr });
