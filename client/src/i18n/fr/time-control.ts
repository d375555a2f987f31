import type { en } from '../en/time-control';

export const fr: typeof en = {
  now: 'Maintenant',
  day: 'Jour',
  time: 'Heure',
  earlier: 'Une heure plus tôt',
  later: 'Une heure plus tard',
  onPlaceClock: (time, place) => `${time}, heure locale (${place})`,
  onDeviceClock: (time) => `${time}, votre heure`,
};
