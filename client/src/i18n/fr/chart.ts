import type { en } from '../en/chart';

export const fr: typeof en = {
  now: 'Maint.',
  hourly: (from, to) => `Graphique horaire de ${from} à ${to}`,
  range: (name, low, high) => `${name} entre ${low} et ${high}`,
};
