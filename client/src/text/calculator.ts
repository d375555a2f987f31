import { catalogue } from './catalogue';

export const calculatorText = catalogue({
  en: {
    temperature: 'Temperature',
    windSpeed: 'Wind speed',
    prompt: 'Enter a temperature and a wind speed, or tap the chart.',
    chart: 'Wind chill chart',
    cell: (air: string, wind: string, result: string) => `Air ${air} at ${wind}: ${result}`,
    onTheMove: 'On the move',
    activity: { still: 'Still', run: 'Run', cycle: 'Cycle', ski: 'Ski', snowmobile: 'Snowmobile' },
    activityLabel: 'Activity',
    ownSpeed: 'Own speed',
    standard: (result: string) => `Standard result: ${result}`,
    estimate: (speed: string) => `Estimate at ${speed} into the wind`,
    estimateNote: 'Your speed is added to the wind as a headwind. This is outside the standard.',
  },
  fr: {
    temperature: 'Température',
    windSpeed: 'Vitesse du vent',
    prompt: 'Entrez une température et une vitesse du vent, ou touchez le tableau.',
    chart: 'Tableau du refroidissement éolien',
    cell: (air, wind, result) => `Air ${air} à ${wind}\u00a0: ${result}`,
    onTheMove: 'En mouvement',
    activity: { still: 'Immobile', run: 'Course', cycle: 'Vélo', ski: 'Ski', snowmobile: 'Motoneige' },
    activityLabel: 'Activité',
    ownSpeed: 'Votre vitesse',
    standard: (result) => `Résultat normalisé\u00a0: ${result}`,
    estimate: (speed) => `Estimation à ${speed} face au vent`,
    estimateNote: 'Votre vitesse s’ajoute au vent comme un vent de face. Ce calcul sort de la norme.',
  },
});
