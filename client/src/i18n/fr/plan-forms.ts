import type { en } from '../en/plan-forms';

export const fr: typeof en = {
  discardQuestion: 'Abandonner vos modifications?',
  discard: 'Abandonner',
  keepEditing: 'Continuer à modifier',

  presets: 'Point de départ',
  preset: { children: 'Enfants', racing: 'Course de ski', work: 'Travail' },
  source: {
    children: (limit) =>
      `Société canadienne de pédiatrie\u00a0: les enfants restent à l’intérieur par un refroidissement éolien de ${limit} ou moins.`,
    racing: (limit) =>
      `Fédération internationale de ski (FIS), règles de 2007\u00a0: les courses de fond sont retardées ou annulées quand l’air est sous ${limit}.`,
    work: () => 'Entrez la limite prévue par la politique de votre employeur sur le travail au froid.',
  },
  measure: 'Selon',
  limit: 'Limite',
  marks: (limit) => `Heures marquées\u00a0: ${limit} ou moins.`,
  calmHours:
    'Les heures calmes n’ont pas de refroidissement éolien et comptent selon l’exposition par vent faible.',
  removeLimit: 'Retirer la limite',
  limitRemoved: 'Limite retirée',

  name: 'Nom',
  nameExample: 'Trajet d’école',
  from: 'De',
  to: 'À',
  toOptional: 'À (facultatif)',
  badTime: 'Entrez une heure, comme 8 h 30 ou 17:00',
  weekdays: 'Commence le',
  noWeekday: 'Choisissez au moins un jour',
  deleted: (name) => `Horaire supprimé\u00a0: ${name}`,

  length: 'Durée',
  allowedHours: 'Heures permises',
  ahead: 'Période',
  tooShort: (length) => `Prévoyez au moins ${length}`,
};
