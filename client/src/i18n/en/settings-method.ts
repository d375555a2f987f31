export const EQUATION = '13.12 +\u00a00.6215·T −\u00a011.37·V^0.16 +\u00a00.3965·T·V^0.16';

/** Screen readers skip these signs. */
export function spoken(equation: string, words: Record<string, string>): string {
  return equation.replace(/\s?([−·^])\s?/g, (_match, sign: string) => ` ${words[sign]} `);
}

export const en = {
  example: (temp: string, wind: string) => `Air ${temp}, wind ${wind}`,
  equation: EQUATION,
  spokenEquation: spoken(EQUATION, { '−': 'minus', '·': 'times', '^': 'to the power of' }),
  derived: {
    title: 'Worked out on your device',
    paragraphs: [
      'Wind carries heat away from skin. Wind chill is the temperature at which calm air would cool your face just as fast.',
      'The provider sends air temperature and sustained wind. This app derives the wind chill from them, so it can differ from a figure published elsewhere. The forecast, the Calculator and the widget all use the same method.',
    ],
  },
  formula: {
    title: 'The formula',
    paragraphs: [
      'T is the air temperature in °C, and V the sustained wind in km/h at a height of 10 m. Gusts do not count. This is the index that Canada and the United States adopted in 2001.',
      'The result is converted to your unit and then rounded once, to a whole degree. The risk category comes from the whole °C value, whichever unit you see.',
    ],
  },
  limits: (maxTemp: string, leastWind: string) => ({
    title: 'Where it applies',
    paragraphs: [
      `The formula holds for air at ${maxTemp} or colder and a wind of at least ${leastWind}. Outside those limits the app says why there is no wind chill, and shows the air temperature, labelled as such.`,
    ],
  }),
  calm: (freezing: string) => ({
    title: 'Calm air is not safe air',
    paragraphs: [
      `At ${freezing} or colder, an hour too calm for a wind chill still has a risk category. It comes from Environment and Climate Change Canada’s formula for light wind, whose number is never shown.`,
    ],
  }),
  age: {
    title: 'Now, and the days ahead',
    paragraphs: [
      'A reading counts as current for an hour. After that you see the forecast for the present hour, labelled as a forecast. Old data is marked in amber, and once the forecast has run out there is no number.',
      'A day shows its lowest hourly wind chill and the category of its worst hour. Where hours are lacking, its lowest temperature is paired with its highest wind and marked “est.”',
      'The hour under way counts both its forecast and the current reading, and takes the worse. Where a new forecast is shorter than the last, the later hours are kept, with their own age and source.',
    ],
  },
  sky: (wet: string, cold: string, wind: string) => ({
    title: 'Rain, snow and hazards',
    paragraphs: [
      'Sky and amounts are for the hour that starts at the time shown. They never change the wind chill or its category. Where there is no icon the sky is unknown, which does not mean dry.',
      `Wet cold is rain or sleet of at least ${wet} an hour, at ${cold} or colder. Blowing snow is falling snow in a sustained wind of at least ${wind}. Freezing rain is named only where the provider forecasts it. These are this app’s own flags, not official alerts.`,
    ],
  }),
  measured: (distance: string, height: string) => ({
    title: 'Measured beside forecast',
    paragraphs: [
      `The large number comes from a weather model, for your exact place. “Measured” is the latest report of the nearest station within ${distance} and ${height} of height, put through the same formula. It goes once it is 90 minutes old.`,
      'Most stations are at airports, on open ground that is often windier than a street. The main card says when the station is in a worse category, or is past your limit while the model is not.',
    ],
  }),
  plan: {
    title: 'Routines and windows',
    paragraphs: [
      'Between two forecast hours, air and wind are taken to change evenly. A routine or window goes by the worst of its start, its end and the hours between. If an hour is missing, it is never called short of a limit.',
      'The best window is the mildest without a hazard. The next ones lie some hours apart from it.',
    ],
  },
  layer: (cell: string) => ({
    title: 'The map’s colours',
    paragraphs: [
      `They come from NOAA’s GFS model, which gives temperature and wind every ${cell} and every three hours. The same formula and categories apply, calm air included. Darker is colder, and where there is no risk there is no colour.`,
      'A grid so coarse misses valleys and summits. A tap gives that point’s own forecast, from another source, so the two can differ.',
    ],
  }),
  leftOut: {
    title: 'What it leaves out',
    paragraphs: [
      'Bright sun makes it feel milder. Wet skin, gusts and your own speed make it colder. Wind cools objects faster, but never below the temperature of the air.',
    ],
  },
};
