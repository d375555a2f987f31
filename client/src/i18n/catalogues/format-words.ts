import { catalogue } from '../catalogue';
import { en } from '../en/format-words';
import { fr } from '../fr/format-words';

/** The words of numbers and dates. They are listed because Hermes has only part of `Intl`. */
export const formatWords = catalogue({ en, fr });
