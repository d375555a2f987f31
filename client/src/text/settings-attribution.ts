import { catalogue } from './catalogue';

export const attributionText = catalogue({
  en: {
    received: {
      title: 'Weather on this device',
      some: 'The forecasts and alerts on this device came with these credits.',
      none: 'There is no forecast on this device. Open a place, and its provider’s credit will appear here.',
    },
    providers: {
      title: 'Weather services',
      paragraphs: [
        'Live forecasts come from Open-Meteo, or from MET Norway when that fails, both under the CC BY 4.0 licence. We convert their units, cut them into local days and derive the wind chill.',
        'Alerts come from Environment and Climate Change Canada and the US National Weather Service, in their own words.',
      ],
    },
    places: {
      title: 'Place names',
      paragraphs: [
        'Places come from GeoNames, under the CC BY 4.0 licence, and remote outposts from city-timezones, under the MIT licence. We merged the lists, dropped duplicates, rounded positions and added a few cold places.',
      ],
    },
    map: {
      title: 'Map',
      apple: 'The map is Apple Maps. The “Legal” link on it lists Apple’s sources.',
      tiles: (host: string) =>
        `The detailed map is served by ${host}, in the OpenMapTiles format, with data from OpenStreetMap’s contributors.`,
      outline: 'The world outline is from Natural Earth, in the public domain.',
    },
  },
  fr: {
    received: {
      title: 'La météo sur cet appareil',
      some: 'Les prévisions et les alertes sur cet appareil portent ces mentions.',
      none: 'Il n’y a aucune prévision sur cet appareil. Ouvrez un lieu, et la mention de son fournisseur s’affichera ici.',
    },
    providers: {
      title: 'Services météo',
      paragraphs: [
        'Les prévisions réelles viennent d’Open-Meteo ou, à défaut, de MET Norway, tous deux sous licence CC BY 4.0. Nous convertissons leurs unités, les découpons en journées locales et en déduisons le refroidissement éolien.',
        'Les alertes viennent d’Environnement et Changement climatique Canada et du National Weather Service des États-Unis, dans leurs propres termes.',
      ],
    },
    places: {
      title: 'Noms de lieux',
      paragraphs: [
        'Les lieux viennent de GeoNames, sous licence CC BY 4.0, et les postes isolés de city-timezones, sous licence MIT. Nous avons fusionné les listes, retiré les doublons, arrondi les positions et ajouté quelques lieux froids.',
      ],
    },
    map: {
      title: 'Carte',
      apple: 'La carte est celle de Plans d’Apple. Son lien de mentions légales énumère les sources d’Apple.',
      tiles: (host) =>
        `La carte détaillée est fournie par ${host}, au format OpenMapTiles, avec les données des contributeurs d’OpenStreetMap.`,
      outline: 'Le contour du monde vient de Natural Earth, dans le domaine public.',
    },
  },
});
