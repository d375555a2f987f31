import type { en } from '../en/plan-forms';

export const fr: typeof en = {
  discardQuestion: 'Abandonner vos modifications?',
  discard: 'Abandonner',
  keepEditing: 'Continuer à modifier',

  presets: 'Point de départ',
  preset: { children: 'Enfants', racing: 'Course de ski' },
  source: {
    children: (limit) =>
      `Société canadienne de pédiatrie\u00a0: les enfants restent à l’intérieur par un refroidissement éolien de ${limit} ou moins.`,
    racing: (limit) =>
      `Fédération internationale de ski (FIS), règles de 2007\u00a0: les courses de fond sont retardées ou annulées quand l’air est sous ${limit}.`,
  },
  measure: 'Selon',
  limit: 'Limite',
  marks: (limit) => `Heures marquées\u00a0: ${limit} ou moins.`,
  calmHours:
    'Les heures calmes n’ont pas de refroidissement éolien et comptent selon l’exposition par vent faible.',
  removeLimit: 'Retirer la limite',
  limitRemoved: 'Limite retirée',

  templates: 'Partir d’un modèle',
  name: 'Nom',
  from: 'De',
  to: 'À',
  toOptional: 'À (facultatif)',
  badTime: 'Entrez une heure, comme 8 h 30 ou 17:00',
  weekdays: 'Commence le',
  noWeekday: 'Choisissez au moins un jour',
  place: 'Lieu',
  viewedPlace: 'Le lieu consulté',
  placeHint: 'Vous pouvez choisir ici n’importe lequel de vos favoris.',
  whoseLimit: 'Quelle limite',
  ownLimit: 'Sa propre limite',
  noLimit: 'Aucune limite',
  noSpeed: 'Aucune',
  deleted: (name) => `Horaire supprimé\u00a0: ${name}`,

  length: 'Durée',
  allowedHours: 'Heures permises',
  ahead: 'Période',
  tooShort: (length) => `Prévoyez au moins ${length}`,
};
