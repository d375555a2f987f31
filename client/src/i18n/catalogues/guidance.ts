import { catalogue } from '../catalogue';
import { en } from '../en/guidance';
import { fr } from '../fr/guidance';

/** Our summary of Environment and Climate Change Canada's wind chill guidance. */
export const guidanceText = catalogue({ en, fr });
