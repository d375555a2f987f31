import { catalogue } from '../catalogue';
import { en } from '../en/widget-setup';
import { fr } from '../fr/widget-setup';

export const widgetSetupText = catalogue({ en, fr });
