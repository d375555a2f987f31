import { catalogue } from '../catalogue';
import { en } from '../en/weather';
import { fr } from '../fr/weather';

/** The words for a reading, shared by every screen and widget. */
export const weatherText = catalogue({ en, fr });
