import { MAX_NAME_LENGTH, MAX_SAVED_PLACES } from '@windchill/core/places/place';

import type { en } from '../en/common';

export const fr: typeof en = {
  appName: 'Wind Chill Weather',
  place: 'Lieu',
  plan: 'Planifier',
  map: 'Carte',
  saved: 'Favoris',
  calculator: 'Calculateur',
  settings: 'Réglages',
  tab: (name, position, count) => `${name}, onglet, ${position} sur ${count}`,
  search: 'Rechercher',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  save: 'Enregistrer',
  delete: 'Supprimer',
  undo: 'Rétablir',
  retry: 'Réessayer',
  loading: 'Chargement',
  goToStart: 'Aller à l’accueil',
  tempUnit: 'Unité de température',
  degrees: 'Degrés',
  windUnit: 'Unité de vent',
  changeSign: 'Changer le signe',
  notANumber: 'Entrez un nombre, comme 12 ou 12,5',
  outOfRange: (min, max, unit) => `Entrez une valeur de ${min} à ${max}\u00a0${unit}`,
  badName: { empty: 'Entrez un nom', tooLong: `Utilisez au plus ${MAX_NAME_LENGTH} caractères` },
  saveOutcome: {
    saved: 'Ajouté aux favoris',
    duplicate: 'Déjà dans les favoris',
    full: `Vous pouvez garder jusqu’à ${MAX_SAVED_PLACES} lieux. Supprimez-en un d’abord.`,
    notStored: 'Impossible de l’enregistrer sur cet appareil.',
  },
  removed: (name) => `Lieu retiré\u00a0: ${name}`,
  removedWithRoutines: (name, routines) =>
    `Lieu retiré\u00a0: ${name}. ${routines.join(', ')} ${routines.length > 1 ? 'suivent' : 'suit'} maintenant le lieu consulté.`,
  useMyLocation: 'Utiliser ma position',
  location: {
    locating: 'Recherche de votre position…',
    denied: 'Localisation refusée – activez-la dans les réglages du système',
    off: 'La localisation est désactivée ou indisponible sur cet appareil',
    noService:
      'La localisation exige les services Google Play, avec la précision de la position activée. La recherche et la carte s’en passent',
    failed: 'Cet appareil n’a pas pu déterminer sa position',
    timedOut: 'Votre position n’a pas été trouvée en 10 secondes',
  },
  disclaimer:
    'Cette application calcule le refroidissement éolien à partir des prévisions du fournisseur. Les prévisions peuvent différer des conditions réelles. Elle ne remplace ni un avis médical, ni des consignes d’urgence, ni les alertes officielles.',
};
