/** A message that is damaged, or is not what was asked for. */
export class GribRefusal extends Error {}

export function insist(condition: boolean, expected: string): asserts condition {
  if (!condition) throw new GribRefusal(`Expected ${expected}.`);
}
