import type { en } from '../en/alerts';

export const fr: typeof en = {
  from: (time) => `Début\u00a0: ${time}`,
  until: (time) => `Fin\u00a0: ${time}`,
  expires: (time) => `Expiration\u00a0: ${time}`,
  issued: (time) => `Émission\u00a0: ${time}`,
  checked: (time) => `Vérification\u00a0: ${time}`,
  checking: 'Vérification des alertes officielles…',
  none: (time) => `Aucune alerte officielle à la vérification de ${time}.`,
  failed: 'Les alertes officielles n’ont pas pu être vérifiées.',
  notCovered:
    'L’application n’a pas de source d’alertes officielles pour ce lieu. Consultez le service météo local.',
};
