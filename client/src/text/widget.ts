import { catalogue } from './catalogue';

/** The words on a widget, cut to fit 130 points. */
export const widgetText = catalogue({
  en: {
    notice: {
      noPlace: 'Open the app to choose a place',
      noForecast: 'No forecast yet. Open the app to load it',
      gap: 'No forecast for this hour. Open the app',
      runOut: 'Out of date. Open the app to update',
      unreadable: 'Your places could not be read. Open the app',
    },
    openApp: 'Open the app',
    windChill: 'Wind chill',
    air: 'Air temp.',
    chill: 'Chill',
    tooCalm: 'Too calm for wind chill',
    tooWarm: (limit: string) => `No wind chill above ${limit}`,
    forecast: 'Forecast',
    forecastFor: (time: string) => `Forecast for ${time}`,
    updated: (time: string) => `Updated ${time}`,
    hoursOld: (count: number) => `${count}+ h old`,
    daysOld: (count: number) => `${count}+ days old`,
    spokenAge: (age: string) => `at least ${age} old`,
    checkClock: 'Check clock',
  },
  fr: {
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
    hoursOld: (count) => `Il y a ${count}+ h`,
    daysOld: (count) => `Il y a ${count}+ jours`,
    spokenAge: (age) => `il y a au moins ${age}`,
    checkClock: 'Vérifiez l’heure',
  },
});
