import { catalogue } from '../catalogue';
import { en } from '../en/settings-privacy';
import { fr } from '../fr/settings-privacy';

/** Every sentence is a promise. Change it together with any request that the app or the server makes. */
export const privacyText = catalogue({ en, fr });
