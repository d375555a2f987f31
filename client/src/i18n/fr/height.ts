import type { en } from '../en/height';

export const fr: typeof en = {
  height: 'Altitude',
  forecastFor: (height) => `Prévision pour ${height} d’altitude`,
  setOne: 'Indiquer une altitude',
  ofTerrain: 'Plus haut ou plus bas? Indiquez la vôtre',
  ridges: 'Sur les crêtes, il vente plus que prévu',
  notFor: (height) => `Le service n’en a pas fourni pour ${height}`,
  explanation:
    'L’altitude corrige la température, pas le vent. Sur les crêtes et les sommets, attendez-vous à plus de vent que prévu.',
  clear: 'Effacer l’altitude',
  set: (height) => `Altitude réglée à ${height}`,
  cleared: 'Altitude effacée',
};
