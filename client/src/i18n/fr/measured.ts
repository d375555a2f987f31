import type { en } from '../en/measured';

export const fr: typeof en = {
  airport: (name) => `${name} (aéroport)`,
  measuredAt: (station) => `Mesuré à ${station}`,
  away: (distance) => `à ${distance}`,
  air: (temp) => `air ${temp}`,
  airOf: (temp) => `un air à ${temp}`,
  worse: (station, value, time, why) => `${station} a mesuré ${value} à ${time}\u00a0: ${why}.`,
  pastLimit: 'au-delà de votre limite',
};
