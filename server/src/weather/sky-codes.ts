import type { Sky } from '@windchill/core/forecast/schema';

const WMO_CODES: [Sky, number[]][] = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['cloudy', [3]],
  ['fog', [45, 48]],
  ['rain', [51, 53, 55, 61, 63, 65, 80, 81, 82]],
  ['freezingRain', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunder', [95, 96, 97, 98, 99]],
];

const SKY_OF_CODE = new Map(WMO_CODES.flatMap(([sky, codes]) => codes.map((code) => [code, sky] as const)));
const FIRST_WET_CODE = 51;

/**
 * The sky of the hour between two of Open-Meteo's rows. A code for precipitation covers the hour before its
 * row, while one for cloud or fog is of its row's instant. So only the later row can say that the hour is dry.
 */
export function skyBetweenCodes(atStart: number | undefined, atEnd: number | undefined): Sky | undefined {
  if (atEnd === undefined || !SKY_OF_CODE.has(atEnd)) return undefined;
  const dryAtBoth = atStart !== undefined && Math.max(atStart, atEnd) < FIRST_WET_CODE;
  return (dryAtBoth ? SKY_OF_CODE.get(atStart) : undefined) ?? SKY_OF_CODE.get(atEnd);
}

/** The first word that a symbol holds decides: `lightssnowshowersandthunder_day` is thunder. */
const SYMBOL_WORDS: [string, Sky][] = [
  ['thunder', 'thunder'],
  ['snow', 'snow'],
  ['sleet', 'sleet'],
  ['rain', 'rain'],
  ['fog', 'fog'],
  ['partlycloudy', 'partlyCloudy'],
  ['cloudy', 'cloudy'],
  ['fair', 'clear'],
  ['clearsky', 'clear'],
];

/** From one of MET Norway's symbol codes. */
export function skyOfSymbol(symbol: string | undefined): Sky | undefined {
  return SYMBOL_WORDS.find(([word]) => symbol?.includes(word))?.[1];
}
