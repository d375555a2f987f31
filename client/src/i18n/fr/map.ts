import type { en } from '../en/map';

export const fr: typeof en = {
  open: 'Ouvrir',
  myLocation: 'Ma position',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  pickCentre: 'Épingler le centre de la carte',
  keys: 'Carte du monde. Les flèches la déplacent, et Entrée épingle son centre.',
  offline: 'Hors ligne – pas de météo pour un nouveau lieu. Le calculateur fonctionne.',
  notLoaded: { title: 'La carte n’a pas pu être chargée', body: 'Vérifiez votre connexion.' },
  noGraphics: {
    title: 'Ce navigateur ne peut pas afficher la carte',
    body: 'La carte demande WebGL 2. La recherche trouve les localités et accepte aussi des coordonnées.',
  },
  naming: 'Recherche de la localité…',
  away: (distance) => `à ${distance}`,
  estimate: 'Estimation',
  forecast: 'Prévision',
  old: 'Pas à jour',
  worstOf: (count) => `Le pire de ${count} lieux`,
  unknown: (count) => `${count} sans météo`,
  noWeather: 'aucune météo actuelle',
};
