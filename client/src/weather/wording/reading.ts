import {
  type Exposure,
  freezesSooner,
  gustsFeelColder,
  STRONG_WIND_KMH,
} from '@windchill/core/exposure/exposure';
import { fromCelsius } from '@windchill/core/exposure/units';
import { MAX_TEMP_C } from '@windchill/core/exposure/wind-chill';
import type { Hour } from '@windchill/core/forecast/hours';

import { guidanceText } from '../../i18n/catalogues/guidance';
import { skyText } from '../../i18n/catalogues/sky';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted, type Format } from '../../i18n/format/format';

/** Air and wind at one instant, with their exposure: forecast, measured or typed. */
export type Reading = Exposure & Partial<Pick<Hour, 'gustKmh' | 'windDirDeg' | 'hazards' | 'colderEstimate'>>;

export interface Description {
  /** What the number is: "Wind chill" or "Air temperature". */
  name: string;
  /** "High risk" */
  risk: string | undefined;
  /** "Skin can freeze in 10–30 min" */
  freezing: string | undefined;
  /** Why there is no wind chill. */
  reason: string | undefined;
  /** All that makes it worse than its number: hazards, gusts, strong wind, newer data. Show them wherever it is shown. */
  notes: string[];
  /** "Air −20° · NW 30 km/h · Gusts 46 km/h" */
  conditions: string;
  /** "Wind chill −33° · High risk", then the notes. */
  line: string;
  /** That line for a screen reader: "wind chill minus 33, high risk". */
  spoken: string;
}

/** "−33°". Air just too warm for a wind chill keeps a decimal, since "10°" would contradict "above 10 °C". */
export function shownValue({ kind, valueC }: Exposure, format: Format): string {
  const whole = format.temp(valueC);
  if (kind !== 'tooWarm' || whole !== format.temp(MAX_TEMP_C)) return whole;
  const degrees = Math.max(
    fromCelsius(valueC, format.tempUnit),
    fromCelsius(MAX_TEMP_C, format.tempUnit) + 0.1,
  );
  return whole.replace(/\d+/, format.number(degrees, 1));
}

/** The one wording of a reading, for every screen, widget and shared text. */
export function describeReading(reading: Reading, format: Format): Description {
  const text = weatherText[format.language];
  const guidance = guidanceText[format.language];
  const { kind, category, tempC, gustKmh, hazards = [], colderEstimate } = reading;
  const nameOf = (exposure: Exposure): string =>
    exposure.kind === 'windChill' ? text.windChill : text.airTemperature;
  const name = nameOf(reading);
  const risk = category ? text.risk[category] : undefined;
  const freezeTime = category ? guidance.freezeTime[category] : undefined;
  const reasons = {
    windChill: undefined,
    tooCalm: text.tooCalm,
    tooWarm: text.tooWarm(format.tempWithUnit(MAX_TEMP_C)),
  };
  const notes = [
    ...hazards.map((hazard) => skyText[format.language].hazard[hazard]),
    gustsFeelColder(reading) && text.gustsFeelColder,
    freezesSooner(reading) && guidance.strongWind(format.speed(STRONG_WIND_KMH)),
    colderEstimate !== undefined &&
      text.colderEstimate(`${nameOf(colderEstimate).toLowerCase()} ${format.temp(colderEstimate.valueC)}`),
  ].filter((note) => note !== false);
  const head = dotted(`${name} ${shownValue(reading, format)}`, kind === 'tooCalm' && text.lightWind, risk);
  return {
    name,
    risk,
    freezing: freezeTime && guidance.skinFreezes(freezeTime),
    reason: reasons[kind],
    notes,
    conditions: dotted(
      kind === 'windChill' && `${text.air} ${format.temp(tempC)}`,
      format.wind(reading),
      gustKmh !== undefined && `${text.gusts} ${format.speed(gustKmh)}`,
    ),
    line: dotted(head, ...notes),
    spoken: format.aloud(format.aloud(head).toLowerCase(), ...notes),
  };
}
