import type { en } from '../en/chart';

export const fr: typeof en = {
  now: 'Maint.',
  hourly: (from, to) => `Graphique horaire de ${from} à ${to}`,
  range: (name, low, high) => `${name} entre ${low} et ${high}`,
  gap: { tooCalm: 'calme', tooWarm: 'trop doux', missing: 'inconnu' },
  limit: { windChill: (temp) => `Votre limite ${temp}`, air: (temp) => `Votre limite (air) ${temp}` },
};
