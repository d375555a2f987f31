import type { en } from '../en/widget';

export const fr: typeof en = {
  notice: {
    noPlace: 'Ouvrez l’appli pour choisir un lieu',
    noForecast: 'Pas encore de prévision. Ouvrez l’appli',
    gap: 'Aucune prévision pour cette heure. Ouvrez l’appli',
    runOut: 'Données périmées. Ouvrez l’appli',
    unreadable: 'Vos lieux n’ont pas pu être lus. Ouvrez l’appli',
  },
  openApp: 'Ouvrez l’appli',
  windChill: 'Refr. éolien',
  air: 'Temp. de l’air',
  chill: 'Refr.',
  tooCalm: 'Refr. sans objet\u00a0: calme',
  tooWarm: (limit) => `Pas de refr. à plus de ${limit}`,
  forecast: 'Prévision',
  forecastFor: (time) => `Prévu pour ${time}`,
  updated: (time) => `Mis à jour ${time}`,
  credits: (sites) => `Données\u00a0: ${sites}`,
  hoursOld: (count) => `Il y a ${count}+ h`,
  daysOld: (count) => `Il y a ${count}+ jours`,
  spokenAge: (age) => `il y a au moins ${age}`,
  checkClock: 'Vérifiez l’heure',
  colderEstimate: (temp) => `Est. récente ${temp}`,
  strongWind: 'La peau gèle plus vite',
};
