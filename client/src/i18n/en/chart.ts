export const en = {
  now: 'Now',
  hourly: (from: string, to: string) => `Hourly chart from ${from} to ${to}`,
  range: (name: string, low: string, high: string) => `${name} between ${low} and ${high}`,
  gap: { tooCalm: 'calm', tooWarm: 'too warm', missing: 'no data' },
  limit: {
    windChill: (temp: string) => `Your limit ${temp}`,
    air: (temp: string) => `Your air limit ${temp}`,
  },
};
