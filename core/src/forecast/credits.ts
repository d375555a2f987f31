import type { Attribution } from './schema';

/** The credits that these forecasts or alerts came with, each once. */
export function creditsOf(sources: readonly ({ attribution: Attribution } | undefined)[]): Attribution[] {
  const credits = sources.flatMap((source) => source?.attribution ?? []);
  return [...new Map(credits.map((credit) => [credit.text, credit])).values()];
}
