import type { Exposure } from '@windchill/core/exposure';
import type { Present } from '@windchill/core/present';

import { catalogue } from './catalogue';
import { type Format, listed } from './format';

/** The words for a reading, shared by every screen and widget. */
export const weatherText = catalogue({
  en: {
    windChill: 'Wind chill',
    airTemperature: 'Air temperature',
    air: 'Air',
    wind: 'Wind',
    gusts: 'Gusts',
    lightWind: 'light wind',
    category: {
      low: 'Low',
      moderate: 'Moderate',
      high: 'High',
      veryHigh: 'Very high',
      severe: 'Severe',
      extreme: 'Extreme',
    },
    risk: {
      low: 'Low risk',
      moderate: 'Moderate risk',
      high: 'High risk',
      veryHigh: 'Very high risk',
      severe: 'Severe risk',
      extreme: 'Extreme risk',
    },
    colderThanAir: (degrees: number) => (degrees > 0 ? `${degrees}° colder than the air` : 'Same as the air'),
    tooCalm: 'Wind chill not applicable: too calm',
    tooWarm: 'Wind chill not applicable: too warm',
    above: (limit: string) => `Not applicable: above ${limit}`,
    needsWind: (limit: string) => `Wind chill needs a wind of at least ${limit}.`,
    gustsFeelColder: 'It will feel colder in the gusts.',
    forecastFor: (time: string) => `forecast for ${time}`,
    updatedJustNow: 'Updated just now',
    updatedAgo: (age: string) => `Updated ${age} ago`,
    fromFuture: 'Data from the future: check this device’s clock',
    runOut: 'This forecast has run out',
    noForecastThisHour: 'No forecast for this hour',
    unavailable: 'Weather unavailable, try again',
  },
  fr: {
    windChill: 'Refroidissement éolien',
    airTemperature: 'Température de l’air',
    air: 'Air',
    wind: 'Vent',
    gusts: 'Rafales',
    lightWind: 'vent faible',
    category: {
      low: 'Faible',
      moderate: 'Modéré',
      high: 'Élevé',
      veryHigh: 'Très élevé',
      severe: 'Grave',
      extreme: 'Extrême',
    },
    risk: {
      low: 'Risque faible',
      moderate: 'Risque modéré',
      high: 'Risque élevé',
      veryHigh: 'Risque très élevé',
      severe: 'Risque grave',
      extreme: 'Risque extrême',
    },
    colderThanAir: (degrees) =>
      degrees > 0 ? `${degrees}° de moins que l’air` : 'Comme la température de l’air',
    tooCalm: 'Refroidissement éolien sans objet\u00a0: vent trop faible',
    tooWarm: 'Refroidissement éolien sans objet\u00a0: temps trop doux',
    above: (limit) => `Sans objet\u00a0: au-dessus de ${limit}`,
    needsWind: (limit) => `Le calcul demande un vent d’au moins ${limit}.`,
    gustsFeelColder: 'Le froid sera plus vif dans les rafales.',
    forecastFor: (time) => `prévision pour ${time}`,
    updatedJustNow: 'Mis à jour à l’instant',
    updatedAgo: (age) => `Mis à jour il y a ${age}`,
    fromFuture: 'Données datées du futur\u00a0: vérifiez l’horloge de l’appareil',
    runOut: 'Cette prévision est échue',
    noForecastThisHour: 'Aucune prévision pour cette heure',
    unavailable: 'Météo indisponible, réessayez',
  },
});

/** What an exposure's number is: "Wind chill" or "Air temperature". */
export function valueName({ kind }: Exposure, { language }: Format): string {
  return weatherText[language][kind === 'windChill' ? 'windChill' : 'airTemperature'];
}

/** "wind chill minus 33, high risk" */
export function spokenExposure(exposure: Exposure, format: Format): string {
  const text = weatherText[format.language];
  return listed(
    `${valueName(exposure, format)} ${format.spokenTemp(exposure.valueC)}`,
    exposure.kind === 'tooCalm' && text.lightWind,
    exposure.category && text.risk[exposure.category],
  ).toLowerCase();
}

/** "Updated 4 min ago" */
export function updatedLine({ ageMs, fromFuture }: Present, format: Format): string {
  const text = weatherText[format.language];
  if (fromFuture) return text.fromFuture;
  return ageMs === 0 ? text.updatedJustNow : text.updatedAgo(format.duration(ageMs));
}

/** "forecast for 09:00", where the headline is no longer a current reading. */
export function forecastLabel({ headline, now }: Present, format: Format): string | undefined {
  if (headline?.source !== 'forecast') return undefined;
  return weatherText[format.language].forecastFor(format.moment(headline.hour.at, now));
}
