import { catalogue } from './catalogue';

export const mapText = catalogue({
  en: {
    open: 'Open',
    myLocation: 'My location',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    pickCentre: 'Pin the centre of the map',
    keys: 'World map. Arrow keys move it, and Enter pins its centre.',
    offline: 'Offline – new places have no weather. The Calculator still works.',
    noConnection: 'No connection, and no forecast for this place on this device.',
    notLoaded: { title: 'The map could not be loaded', body: 'Check your connection.' },
    noGraphics: {
      title: 'This browser cannot draw the map',
      body: 'The map needs WebGL 2. Search finds any town, and takes coordinates too.',
    },
    naming: 'Finding the nearest town…',
    away: (distance: string) => `${distance} away`,
    forecast: 'Forecast',
    old: 'Old data',
    noWeather: 'no current weather',
  },
  fr: {
    open: 'Ouvrir',
    myLocation: 'Ma position',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    pickCentre: 'Épingler le centre de la carte',
    keys: 'Carte du monde. Les flèches la déplacent, et Entrée épingle son centre.',
    offline: 'Hors ligne – pas de météo pour un nouveau lieu. Le calculateur fonctionne.',
    noConnection: 'Ni connexion, ni prévision pour ce lieu sur cet appareil.',
    notLoaded: { title: 'La carte n’a pas pu être chargée', body: 'Vérifiez votre connexion.' },
    noGraphics: {
      title: 'Ce navigateur ne peut pas afficher la carte',
      body: 'La carte demande WebGL 2. La recherche trouve les localités et accepte aussi des coordonnées.',
    },
    naming: 'Recherche de la localité…',
    away: (distance) => `à ${distance}`,
    forecast: 'Prévision',
    old: 'Pas à jour',
    noWeather: 'aucune météo actuelle',
  },
});
