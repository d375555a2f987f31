import type { en } from '../en/map-layer';

export const fr: typeof en = {
  toggle: 'Couleurs du refroidissement éolien',
  titleNow: 'Refroidissement éolien actuel',
  titleAt: (time) => `Refroidissement éolien, ${time}`,
  legend: 'Couleurs',
  band: (risk, start) => `${risk} à partir de ${start}`,
  age: (duration) => `il y a ${duration}`,
  shownFor: (time) => `couleurs pour ${time}`,
  loading: 'Chargement des couleurs…',
  off: 'Couleurs désactivées',
  offline: 'Hors ligne – des couleurs manquent. Sans couleur, il peut faire froid.',
  failed: 'Les couleurs n’ont pas pu être chargées. Sans couleur, il peut faire froid.',
  incomplete: 'Des couleurs manquent. Il peut faire froid dans les zones grises ou vides.',
  outOfReach: 'Pas de couleurs pour cette heure. Sans couleur, il peut faire froid.',
};
