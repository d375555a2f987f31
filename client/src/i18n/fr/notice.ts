import type { en } from '../en/notice';

export const fr: typeof en = {
  channel: 'Mes horaires',
  updated: 'mise à jour',
  forecastOf: (time) => `Prévision de ${time}`,
  noForecast: 'Aucune prévision récente',
  noForecastBody: 'Tant que vous n’ouvrez pas l’appli avec une connexion, elle ne peut pas vous prévenir.',
};
