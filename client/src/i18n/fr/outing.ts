import type { en } from '../en/outing';

export const fr: typeof en = {
  whose: { own: 'sa limite', person: 'votre limite' },
  past: (limit, value) => `Atteint ${limit} de ${value}`,
  shortBy: (degrees, limit) => `À ${degrees}° de ${limit}`,
  short: (limit) => `N’atteint pas ${limit}`,
  noForecast: 'Aucune prévision pour ce moment',
  lowestAir: (temp) => `air jusqu’à ${temp}`,
  headwind: (speed) => `estimation à ${speed} face au vent`,
  until: (name, time) => `${name} jusqu’à ${time}`,
  bestTime: (time) => `Meilleur moment\u00a0: ${time}`,
  noBestTime: 'Aucun créneau d’ici 24 heures',
  dry: 'Temps sec',
};
