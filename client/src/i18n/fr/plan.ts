import { MAX_ROUTINES } from '@windchill/core/plan/choices';

import type { en } from '../en/plan';

export const fr: typeof en = {
  plan: 'Planifier',
  sharePlan: 'Partager le plan',
  labelled: (label, value) => `${label}\u00a0: ${value}`,
  tomorrow: 'Demain',
  underWay: 'En cours',
  unknown: 'Inconnu',
  change: 'Modifier',

  myLimit: 'Ma limite',
  set: 'Fixer',
  setLimit: 'Fixer ma limite',
  changeLimit: 'Modifier ma limite',
  noLimit: 'Repérez les heures trop froides pour vous.',

  myHours: 'Mes horaires',
  add: 'Ajouter',
  addHours: 'Ajouter un horaire',
  edit: (name) => `Modifier ${name}`,
  noHours: 'Suivez jour par jour un trajet d’école ou un quart de travail.',
  hoursFull: `Vous pouvez en garder jusqu’à ${MAX_ROUTINES}. Supprimez-en un d’abord.`,
  everyDay: 'Tous les jours',
  nextDay: 'le lendemain',
  lowestAir: (temp) => `air jusqu’à ${temp}`,
  orColder: (temp) => `${temp} ou moins`,
  noDay: 'aucun jour',

  bestWindow: 'Meilleur créneau',
  changeWindow: 'Modifier le créneau',
  ranks: ['Premier choix', 'Deuxième choix', 'Troisième choix'],
  hours: (count) => `${count} h`,
  days: (count) => `${count} jours`,
  within: (horizon) => `d’ici ${horizon}`,
  allowed: { span: 'Heures choisies', daylight: 'De jour seulement', any: 'À toute heure' },
  worstHour: 'Chacun est classé selon sa pire heure.',
  noCategory: 'Aucune de ces heures n’atteint une catégorie de risque.',
  noWindow: 'Aucun créneau possible',
  noWindowBody:
    'Un créneau se compose d’heures entières de prévision. Permettez plus d’heures ou cherchez plus loin.',
  wholeDays: 'Ces jours comptent leurs 24 heures. Pour une partie de la journée, ajoutez-la à Mes horaires.',
  noDaylight: 'Aucune heure entière de jour',
  gapsLeftOut: 'Certaines heures sont inconnues. Les créneaux qui en comptent une sont écartés.',

  tenDays: 'Dix jours',
  gridName: 'Dix jours, heure par heure',
  now: 'Maintenant',
  noRisk: 'Sans catégorie',
  light: { day: 'Jour', night: 'Nuit', sunrise: 'Lever du soleil', sunset: 'Coucher du soleil' },
};
