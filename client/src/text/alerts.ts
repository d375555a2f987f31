import { catalogue } from './catalogue';

export const alertText = catalogue({
  en: {
    from: (time: string) => `From ${time}`,
    until: (time: string) => `Until ${time}`,
    expires: (time: string) => `Expires ${time}`,
    issued: (time: string) => `Issued ${time}`,
    checked: (time: string) => `Checked ${time}`,
    checking: 'Checking official alerts…',
    none: (time: string) => `No official alerts when checked at ${time}.`,
    failed: 'Official alerts could not be checked.',
    notCovered: 'This app has no source of official alerts for this place. Check the local weather service.',
  },
  fr: {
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
  },
});
