import { CATEGORY_FILLS } from '@windchill/core/exposure/colors';
import { assess, CATEGORIES, CATEGORY_STARTS_C, type CategoryKey } from '@windchill/core/exposure/exposure';
import { round } from '@windchill/core/exposure/units';

/**
 * A category spans up to 18 degrees, too many to tell where it is least bad, so each has a few shades: how many
 * degrees into the category one starts, and how far it lies from the category's colour to white (+) or black (−).
 */
const STEPS: Record<CategoryKey, Record<number, number>> = {
  low: { 0: 0, 5: -0.04 },
  moderate: { 0: 0.24, 4: 0.16, 8: 0.08, 12: 0 },
  high: { 0: 0.14, 4: 0.07, 8: 0 },
  veryHigh: { 0: 0, 4: -0.06 },
  severe: { 0: 0, 4: -0.1 },
  extreme: { 0: 0, 5: -0.15 },
};

const SHADES = CATEGORIES.flatMap((category) =>
  Object.entries(STEPS[category]).map(([degreesIn, tint]) => ({
    startC: CATEGORY_STARTS_C[category] - Number(degreesIn),
    rgb: [...Buffer.from(CATEGORY_FILLS[category].slice(1), 'hex')].map((channel) =>
      Math.round(channel + tint * (tint > 0 ? 255 - channel : channel)),
    ),
  })),
);

/** Clear, then mildest first. Shades are opaque, since on a dark map a thinner one would look darker. */
export const PALETTE = [[0, 0, 0, 0], ...SHADES.map(({ rgb }) => [...rgb, 255])];

const SHADE_BY_DEGREES_BELOW = Uint8Array.from(
  { length: 100 },
  (_, degrees) => SHADES.filter(({ startC }) => -degrees <= startC).length,
);

function judge(tempC: number, windKmh: number): number {
  const { category, rankC } = assess(tempC, windKmh);
  return category ? (SHADE_BY_DEGREES_BELOW[0 - round(rankC)] ?? SHADES.length) : 0;
}

// Judging each pixel takes 15 ms a tile. Colder or windier is never milder, so a bin of air and wind whose two
// opposite corners have one shade has it throughout. Only the bins that a boundary crosses need more.
const TEMP_BINS_A_DEGREE = 8;
const WIND_BINS_A_KMH = 2;
const LOWEST_C = -128;
const TEMP_BINS = 1600;
const WIND_BINS = 256;
const [UNSEEN, MIXED] = [255, 254];
const bins = new Uint8Array(TEMP_BINS * WIND_BINS).fill(UNSEEN);

function judgeBin(tempBin: number, windBin: number): number {
  const worst = judge(LOWEST_C + tempBin / TEMP_BINS_A_DEGREE, (windBin + 1) / WIND_BINS_A_KMH);
  const mildest = judge(LOWEST_C + (tempBin + 1) / TEMP_BINS_A_DEGREE, windBin / WIND_BINS_A_KMH);
  return worst === mildest ? worst : MIXED;
}

/** The place in the palette of this air and wind. */
export function shadeOf(tempC: number, windKmh: number): number {
  const tempBin = Math.floor((tempC - LOWEST_C) * TEMP_BINS_A_DEGREE);
  const windBin = Math.floor(windKmh * WIND_BINS_A_KMH);
  const bin = windBin * TEMP_BINS + tempBin;
  if (bins[bin] === UNSEEN) bins[bin] = judgeBin(tempBin, windBin);
  const shade = bins[bin] ?? MIXED;
  return shade === MIXED ? judge(tempC, windKmh) : shade;
}
