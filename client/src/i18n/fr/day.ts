import type { en } from '../en/day';

export const fr: typeof en = {
  previousDay: 'Jour précédent',
  followingDay: 'Jour suivant',
  wholeDay: 'Au fil du jour',
  restOfToday: 'Reste de la journée',
  hourList: 'Heure par heure',
  polarNight: 'Nuit polaire\u00a0: le soleil ne se lève pas',
  midnightSun: 'Soleil de minuit\u00a0: le soleil ne se couche pas',
  clocksChange: 'On change d’heure ce jour-là.',
  noDayHours: 'Aucune prévision horaire pour ce jour',
  noSuchDay: 'Ce jour n’est pas dans la prévision',
  noSuchDayBody: 'La prévision couvre aujourd’hui et les neuf jours suivants.',
  seeToday: 'Voir aujourd’hui',
  sunrise: 'Lever du soleil',
  sunset: 'Coucher du soleil',
  mayBeColder: 'Il pourrait faire plus froid qu’à ces heures',
};
