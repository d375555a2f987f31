import type { en } from '../en/settings-attribution';

export const fr: typeof en = {
  received: {
    title: 'La météo sur cet appareil',
    some: 'Les prévisions et les alertes sur cet appareil portent ces mentions.',
    none: 'Il n’y a aucune prévision sur cet appareil. Ouvrez un lieu, et la mention de son fournisseur s’affichera ici.',
  },
  providers: {
    title: 'Services météo',
    paragraphs: [
      'Les prévisions réelles viennent d’Open-Meteo ou, à défaut, de MET Norway, tous deux sous licence CC BY 4.0. Nous convertissons leurs unités, les découpons en journées locales et en déduisons le refroidissement éolien.',
      'Les alertes viennent d’Environnement et Changement climatique Canada et du National Weather Service des États-Unis, dans leurs propres termes. Les relevés des stations viennent de l’Aviation Weather Center de la NOAA et sont du domaine public.',
    ],
  },
  places: {
    title: 'Noms de lieux',
    paragraphs: [
      'Les villes, les codes postaux et la plupart des sommets, lacs et parcs viennent de GeoNames, et les localités canadiennes de Nodin Cutfeet, tous deux sous licence CC BY 4.0. Les postes isolés viennent de city-timezones, sous licence MIT.',
      'Stations de ski\u00a0: OpenSkiMap.org, © les contributeurs d’OpenStreetMap, Skimap.org, sous licence ODbL.',
      'Les autres lieux viennent du U.S. Geological Survey (GNIS), du National Park Service, de Parcs Canada, d’Environnement et Changement climatique Canada, de la NGA, de la NOAA, de Natural Earth, d’Open Peaks, d’OurAirports et d’UN/LOCODE.',
      'Nous avons filtré, remis en forme et fusionné ces listes. La liste obtenue est sous licence ODbL.',
    ],
  },
  layer: {
    title: 'Les couleurs de la carte',
    paragraphs: [
      'Elles sont calculées d’après la température et le vent du Global Forecast System de la NOAA, dans le domaine public. Elles ne sont pas un produit de la NOAA.',
    ],
  },
  map: {
    title: 'Carte',
    apple: 'La carte est celle de Plans d’Apple. Son lien de mentions légales énumère les sources d’Apple.',
    tiles: (host) =>
      `La carte détaillée est fournie par ${host}, au format OpenMapTiles, avec les données des contributeurs d’OpenStreetMap.`,
    outline: 'Le contour du monde vient de Natural Earth, dans le domaine public.',
  },
};
