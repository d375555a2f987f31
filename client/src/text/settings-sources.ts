import { catalogue } from './catalogue';

const ECCC_COLD =
  'https://www.canada.ca/en/environment-climate-change/services/weather-health/wind-chill-cold-weather';
const ECCC_INDEX_URL = `${ECCC_COLD}/wind-chill-index.html`;
const ECCC_COLD_URL = `${ECCC_COLD}.html`;
const NWS_URL = 'https://www.weather.gov/';
const NWS_CHART_URL = `${NWS_URL}safety/cold-wind-chill-chart`;

export const sourcesText = catalogue({
  en: {
    canada: {
      title: 'Canada',
      paragraphs: [
        'Environment and Climate Change Canada publishes the formula and the risk categories that this app uses.',
      ],
    },
    canadianAlerts: { text: 'Canadian forecasts and alerts', url: 'https://weather.gc.ca/' },
    windChillIndex: { text: 'Canada’s wind chill index', url: ECCC_INDEX_URL },
    coldWeather: { text: 'Wind chill and cold weather', url: ECCC_COLD_URL },
    unitedStates: {
      title: 'United States',
      paragraphs: [
        'The National Weather Service sets the limits within which this app gives a wind chill. Its chart is worked out in °F and mph, and can differ from the app by 1 °F.',
      ],
      links: [
        { text: 'US forecasts and alerts', url: NWS_URL },
        { text: 'US wind chill chart', url: NWS_CHART_URL },
      ],
    },
    first: {
      title: 'Official advice comes first',
      paragraphs: [
        'This app is independent, and no agency endorses it. It relays alerts for Canada and the United States only, and can miss one. Elsewhere, check your national weather service.',
        'If you suspect frostbite or hypothermia, get out of the cold and seek medical help. In an emergency, call your local emergency number.',
      ],
    },
  },
  fr: {
    canada: {
      title: 'Canada',
      paragraphs: [
        'Environnement et Changement climatique Canada publie la formule et les catégories de risque qu’utilise cette application.',
      ],
    },
    canadianAlerts: { text: 'Prévisions et alertes canadiennes', url: 'https://meteo.gc.ca/' },
    windChillIndex: { text: 'Indice de refroidissement éolien (en anglais)', url: ECCC_INDEX_URL },
    coldWeather: { text: 'Refroidissement éolien et temps froid (en anglais)', url: ECCC_COLD_URL },
    unitedStates: {
      title: 'États-Unis',
      paragraphs: [
        'Le National Weather Service fixe les limites dans lesquelles l’application donne un refroidissement éolien. Son tableau, calculé en °F et en mi/h, peut s’en écarter de 1 °F.',
      ],
      links: [
        { text: 'Prévisions et alertes américaines (en anglais)', url: NWS_URL },
        { text: 'Tableau américain (en anglais)', url: NWS_CHART_URL },
      ],
    },
    first: {
      title: 'Les avis officiels d’abord',
      paragraphs: [
        'Cette application est indépendante, et aucun organisme ne la cautionne. Elle ne relaie que les alertes du Canada et des États-Unis, et peut en manquer. Ailleurs, consultez votre service météorologique national.',
        'Si vous soupçonnez une gelure ou une hypothermie, mettez-vous au chaud et demandez une aide médicale. En cas d’urgence, composez le numéro d’urgence local.',
      ],
    },
  },
});
