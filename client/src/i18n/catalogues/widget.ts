import { catalogue } from '../catalogue';
import { en } from '../en/widget';
import { fr } from '../fr/widget';

/** The words on a widget, cut to fit 130 points. */
export const widgetText = catalogue({ en, fr });
