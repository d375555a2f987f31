export const en = {
  airport: (name: string) => `${name} airport`,
  measuredAt: (station: string) => `Measured at ${station}`,
  away: (distance: string) => `${distance} away`,
  air: (temp: string) => `air ${temp}`,
  airOf: (temp: string) => `air of ${temp}`,
  worse: (station: string, value: string, time: string, why: string) =>
    `${station} measured ${value} at ${time}: ${why}.`,
  pastLimit: 'past your limit',
};
