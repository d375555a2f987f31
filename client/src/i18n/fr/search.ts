import type { en } from '../en/search';

export const fr: typeof en = {
  field: 'Rechercher un lieu',
  placeholder: 'Ville ou coordonnées',
  clear: 'Effacer',
  hint: 'Tapez une ville, avec sa région ou son pays au besoin, ou collez des coordonnées comme 50.06, −122.96.',
  preparing: 'Chargement de la liste des lieux. Une seule fois suffit.',
  failed: 'La liste des lieux n’a pas pu être chargée',
  failedBody:
    'Un navigateur la télécharge une fois, puis cherche hors ligne. Les coordonnées fonctionnent sans elle.',
  none: 'Aucun lieu trouvé',
  noneBody: 'Vérifiez l’orthographe, essayez une ville voisine ou choisissez le point sur la carte.',
  count: (count) => (count === 1 ? '1 lieu trouvé' : `${count} lieux trouvés`),
  openPoint: 'Ouvrir ce point exact',
  outOfRange: 'Ces coordonnées sont hors limites',
  outOfRangeBody: 'La latitude vient d’abord, de −90 à 90. La longitude va de −180 à 180.',
  credit: 'Noms de lieux de GeoNames',
};
