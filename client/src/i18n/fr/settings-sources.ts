import { type en, ECCC_INDEX_URL, ECCC_COLD_URL, NWS_URL, NWS_CHART_URL } from '../en/settings-sources';

export const fr: typeof en = {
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
};
