import { MAX_NAME_LENGTH } from '@windchill/core/places/place';

import type { en } from '../en/place';

export const fr: typeof en = {
  choose: 'Choisissez un lieu',
  chooseBody: 'Voyez le froid ressenti, le danger qu’il présente et le bon moment pour sortir.',
  savePlace: 'Ajouter aux favoris',
  unsavePlace: 'Retirer des favoris',
  refresh: 'Actualiser',
  reused: 'Déjà vérifié il y a moins de 15 minutes',
  refreshFailed: 'Mise à jour impossible. Voici la dernière prévision.',
  offline: (time) => `Hors ligne – données de ${time}`,
  outdated: (time) => `Pas à jour – données de ${time}`,
  offlineBody:
    'Il n’y a ni connexion, ni prévision pour ce lieu sur cet appareil. Le calculateur fonctionne hors ligne.',
  failedBody: 'Le service météo n’a pas répondu correctement.',
  busyBody: 'Il reçoit trop de demandes en ce moment.',
  refreshBusy: 'Le service météo est occupé, réessayez. Voici la dernière prévision.',
  runOutBody: 'Connectez-vous et actualisez pour voir le froid actuel.',
  next24: '24 prochaines heures',
  coldest: (time, temp) => `Plus froid\u00a0: ${time}, ${temp}`,
  calmAt: (time, temp) => `Vent faible ${time}\u00a0: air ${temp}`,
  calmDay: (temp) => `Par vent faible\u00a0: air ${temp}`,
  noWindChill: 'Aucun refroidissement éolien prévu',
  hoursMissing: 'Il manque des heures dans cette prévision.',
  daysMissing: 'Il manque des jours dans cette prévision.',
  outlook: 'Le froid sur 10 jours',
  lowest: 'Refroidissement le plus bas',
  noWindChillDay: 'Sans objet',
  est: 'est.',
  estimated: 'estimation',
  estNote:
    'est.\u00a0: d’après la température minimale et le vent maximal du jour, faute de données horaires.',
  airRange: (min, max) => `air de ${min} à ${max}`,
  windUpTo: (speed) => `vent jusqu’à ${speed}`,
  notAnAlert: 'Conseils généraux, et non une alerte officielle.',
  badLink: 'Impossible d’ouvrir ce lien',
  badCoordinates: 'Il lui faut une latitude de −90 à 90 et une longitude de −180 à 180.',
  badElevation: 'Son altitude doit être un nombre de mètres de −500 à 9\u00a0000.',
  badName: `Le nom du lieu dépasse ${MAX_NAME_LENGTH} caractères.`,
};
