const ECCC_COLD =
  'https://www.canada.ca/en/environment-climate-change/services/weather-health/wind-chill-cold-weather';
export const ECCC_INDEX_URL = `${ECCC_COLD}/wind-chill-index.html`;
export const ECCC_COLD_URL = `${ECCC_COLD}.html`;
export const NWS_URL = 'https://www.weather.gov/';
export const NWS_CHART_URL = `${NWS_URL}safety/cold-wind-chill-chart`;

export const en = {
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
};
