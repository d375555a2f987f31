export const en = {
  now: 'Now',
  hourly: (from: string, to: string) => `Hourly chart from ${from} to ${to}`,
  range: (name: string, low: string, high: string) => `${name} between ${low} and ${high}`,
};
