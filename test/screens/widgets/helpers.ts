import { type Scene } from '../../forecasts';
import { look } from '../widget-home';

export const steady = (tempC: number, windKmh: number, gustKmh = windKmh): Scene => ({
  readingAt: () => ({ tempC, windKmh, gustKmh }),
});
export function expectNotice(message: string) {
  for (const { texts, spoken } of [look('small'), look('medium')]) {
    expect(texts).toContain(message);
    expect(spoken).toContain(message);
    expect(`${texts.join()} ${spoken}`).not.toMatch(/\d/);
  }
}
