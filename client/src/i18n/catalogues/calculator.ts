import { catalogue } from '../catalogue';
import { en } from '../en/calculator';
import { fr } from '../fr/calculator';

export const calculatorText = catalogue({ en, fr });
