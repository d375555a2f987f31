import { round, shownTemp, type TempUnit } from './units';
import { lightWindChillC, MAX_TEMP_C, MIN_WIND_KMH, windChillC } from './wind-chill';

/** Mildest first. */
export const CATEGORIES = ['low', 'moderate', 'high', 'veryHigh', 'severe', 'extreme'] as const;
export type CategoryKey = (typeof CATEGORIES)[number];

/** The mildest whole degree of each of Environment and Climate Change Canada's bands. */
export const CATEGORY_STARTS_C: Record<CategoryKey, number> = {
  low: 0,
  moderate: -10,
  high: -28,
  veryHigh: -40,
  severe: -48,
  extreme: -55,
};

/** Above this sustained wind, skin may freeze sooner than a band's times. */
export const STRONG_WIND_KMH = 50;
const NOTABLE_GUST_KMH = 20;
/** Two sources often differ by a degree or two, which is not worth a line on screen. */
export const NOTABLY_COLDER_C = 5;

export interface Exposure {
  /** Whether the standard gives a wind chill, or why it does not. */
  kind: 'windChill' | 'tooWarm' | 'tooCalm';
  tempC: number;
  windKmh: number;
  /** The number to show, unrounded: the wind chill, or else the air temperature, to be labelled as such. */
  valueC: number;
  /** What decides the category and ranks hours. Never shown: in calm air it is outside the standard. */
  rankC: number;
  category: CategoryKey | null;
}

export function categoryOf(chillC: number): CategoryKey | null {
  const wholeC = round(chillC);
  let reached: CategoryKey | null = null;
  for (const key of CATEGORIES) if (wholeC <= CATEGORY_STARTS_C[key]) reached = key;
  return reached;
}

/** 0 for no category, up to 6 for the worst. */
export function severity(category: CategoryKey | null): number {
  return category ? CATEGORIES.indexOf(category) + 1 : 0;
}

/** The one judgement of air and wind behind every screen and widget. Calm freezing air keeps a category. */
export function assess(tempC: number, windKmh: number): Exposure {
  if (tempC > MAX_TEMP_C) {
    return { kind: 'tooWarm', tempC, windKmh, valueC: tempC, rankC: tempC, category: null };
  }
  if (windKmh < MIN_WIND_KMH) {
    const freezing = tempC <= 0;
    const rankC = freezing ? lightWindChillC(tempC, windKmh) : tempC;
    const category = freezing ? categoryOf(rankC) : null;
    return { kind: 'tooCalm', tempC, windKmh, valueC: tempC, rankC, category };
  }
  const valueC = windChillC(tempC, windKmh);
  return { kind: 'windChill', tempC, windKmh, valueC, rankC: valueC, category: categoryOf(valueC) };
}

/** The difference of the two displayed numbers, so that what people see adds up. */
export function degreesColderThanAir({ tempC, valueC }: Exposure, unit: TempUnit): number {
  return shownTemp(tempC, unit) - shownTemp(valueC, unit);
}

export function gustsFeelColder({ kind, gustKmh = 0 }: Exposure & { gustKmh?: number }): boolean {
  return kind === 'tooCalm' && gustKmh >= NOTABLE_GUST_KMH;
}

export function freezesSooner({ category, windKmh }: Exposure): boolean {
  return windKmh > STRONG_WIND_KMH && severity(category) >= severity('high');
}

/** The worst exposure, the earliest on a tie. */
export function worstOf<T extends Exposure>(exposures: readonly T[]): T | null {
  let worst: T | null = null;
  for (const exposure of exposures) if (!worst || exposure.rankC < worst.rankC) worst = exposure;
  return worst;
}

/** Orders by what is shown, colour and then number, so that calm air at −33 never passes a wind chill of −38. */
export function mildestShownFirst(a: Pick<Exposure, 'category' | 'valueC'>, b: typeof a): number {
  return severity(a.category) - severity(b.category) || b.valueC - a.valueC;
}

export interface Coldest<T extends Exposure> {
  /** The lowest wind chill. */
  windChill: T | null;
  /** Calm air that the lowest wind chill would hide, because it is colder or in a worse category. */
  calm: T | null;
}

export function coldestOf<T extends Exposure>(exposures: readonly T[]): Coldest<T> {
  const windChill = worstOf(exposures.filter(({ kind }) => kind === 'windChill'));
  const hidden = ({ kind, tempC, category }: T): boolean =>
    kind === 'tooCalm' &&
    (severity(category) > severity(windChill?.category ?? null) || tempC < (windChill?.valueC ?? -Infinity));
  const calms = exposures.filter(hidden);
  // Calm air shows its temperature, and the lowest need not be the worst exposure.
  const [calm = null] = [...calms].sort((a, b) => a.tempC - b.tempC || a.rankC - b.rankC);
  const category = worstOf(calms)?.category ?? null;
  return { windChill, calm: calm && calm.category !== category ? { ...calm, category } : calm };
}
