import type { en } from '../en/alerts';

export const fr: typeof en = {
  title: 'Alertes officielles',
  from: (time) => `dès ${time}`,
  until: (time) => `jusqu’à ${time}`,
  expires: (time) => `expiration\u00a0: ${time}`,
  more: (count) => (count === 1 ? '1 autre alerte' : `${count} autres alertes`),
  issued: (time) => `Émission\u00a0: ${time}`,
  issuedEarlier: (time) => `Émission antérieure\u00a0: ${time}`,
  checked: (time) => `Vérification\u00a0: ${time}`,
  checking: 'Vérification des alertes officielles…',
  none: (time) => `Aucune alerte officielle à la vérification de ${time}.`,
  failed: 'Impossible de vérifier les alertes officielles',
  notCheckedSince: (time) => `Aucune vérification depuis ${time}`,
  incomplete: 'D’autres alertes n’ont pas pu être vérifiées',
  retry: 'Revérifier les alertes',
  notCovered:
    'L’application n’a pas de source d’alertes officielles pour ce lieu. Consultez le service météo local.',
};
