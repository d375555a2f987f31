import type { en } from '../en/calculator';

export const fr: typeof en = {
  temperature: 'Température',
  windSpeed: 'Vitesse du vent',
  prompt: 'Entrez une température et une vitesse du vent, ou touchez le tableau.',
  tooWarm: (limit) => `Sans objet\u00a0: au-dessus de ${limit}`,
  chart: 'Tableau du refroidissement éolien',
  cell: (air, wind, result) => `Air ${air} à ${wind}\u00a0: ${result}`,
  onTheMove: 'En mouvement',
  activity: { still: 'Immobile', run: 'Course', cycle: 'Vélo', ski: 'Ski', snowmobile: 'Motoneige' },
  activityLabel: 'Activité',
  ownSpeed: 'Votre vitesse',
  standard: (result) => `Résultat normalisé\u00a0: ${result}`,
  estimate: (speed) => `Estimation à ${speed} face au vent`,
  estimateNote: 'Votre vitesse s’ajoute au vent comme un vent de face. Ce calcul sort de la norme.',
  presentValues: (place) => `Valeurs actuelles\u00a0: ${place}`,
  needsValues: 'Entrez d’abord une température et une vitesse du vent.',
};
