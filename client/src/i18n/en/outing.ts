export const en = {
  whose: { own: 'its limit', person: 'your limit' },
  past: (limit: string, value: string) => `Past ${limit} of ${value}`,
  shortBy: (degrees: number, limit: string) => `${degrees}° short of ${limit}`,
  short: (limit: string) => `Short of ${limit}`,
  noForecast: 'No forecast for this time',
  lowestAir: (temp: string) => `air down to ${temp}`,
  headwind: (speed: string) => `estimate at ${speed} into the wind`,
  until: (name: string, time: string) => `${name} until ${time}`,
  bestTime: (time: string) => `Best time out: ${time}`,
  noBestTime: 'No best time out within 24 hours',
  dry: 'Dry',
};
