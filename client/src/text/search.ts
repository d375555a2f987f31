import { catalogue } from './catalogue';

export const searchText = catalogue({
  en: {
    field: 'Search places',
    placeholder: 'Town or coordinates',
    clear: 'Clear',
    hint: 'Type a town, with its region or country if you like, or paste coordinates such as 50.06, −122.96.',
    preparing: 'Getting the list of places. This happens once.',
    failed: 'The list of places could not be loaded',
    failedBody: 'A browser downloads it once, then searches offline. Coordinates work without it.',
    none: 'No places found',
    noneBody: 'Check the spelling, try a town nearby, or pick the point on the map.',
    count: (count: number) => (count === 1 ? '1 place found' : `${count} places found`),
    openPoint: 'Open this exact point',
    outOfRange: 'These coordinates are out of range',
    outOfRangeBody: 'Latitude comes first, from −90 to 90. Longitude runs from −180 to 180.',
    credit: 'Place names from GeoNames',
  },
  fr: {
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
  },
});
