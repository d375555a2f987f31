import type { en } from '../en/saved';

export const fr: typeof en = {
  empty: 'Aucun favori pour l’instant',
  emptyBody: 'Ouvrez un lieu et touchez son étoile pour le garder ici.',
  findPlace: 'Trouver un lieu',
  unreadable: 'Vos favoris n’ont pas pu être lus',
  unreadableBody:
    'Ils n’ont pas été modifiés. Aucun lieu ne peut être ajouté tant qu’ils restent illisibles.',
  noForecast: 'Aucune prévision sur cet appareil',
  mildestFirst: 'Les plus doux d’abord',
  myOrder: 'Mon propre ordre',
  options: (name) => `Options pour ${name}`,
  position: (position, count) => `Position ${position} sur ${count}`,
  moved: (name, position, count) => `${name} est maintenant en position ${position} sur ${count}`,
  move: { top: 'Placer en premier', up: 'Monter', down: 'Descendre', bottom: 'Placer en dernier' },
  rename: 'Renommer',
  name: 'Nom',
  trip: 'Avant de partir',
  tripBody:
    'Actualisez tous les lieux tant que vous avez une connexion. Leurs prévisions resteront lisibles hors ligne.',
  refreshAll: 'Tout actualiser',
  refreshing: 'Actualisation…',
  offline: 'Hors ligne – données gardées sur cet appareil',
  someFailed: 'Certains lieux n’ont pas pu être mis à jour.',
  failed: (count) => `${count} ${count === 1 ? 'lieu n’a' : 'lieux n’ont'} pas pu être mis à jour.`,
  lacking: (count) => `${count} ${count === 1 ? 'lieu n’a' : 'lieux n’ont'} aucune prévision.`,
  reach: (time) => `Les prévisions vont jusqu’à ${time} inclusivement.`,
  othersReach: (time) => `Les autres prévisions vont jusqu’à ${time} inclusivement.`,
  estimated: (count) =>
    `${count} ${count === 1 ? 'lieu n’a' : 'lieux n’ont'} plus que des estimations par jour.`,
};
