import type { en } from '../en/plan-brief';

export const fr: typeof en = {
  title: 'Planifier selon le froid',
  mildest: (time) => `Heure la plus douce\u00a0: ${time}`,
  unknown: 'inconnue',
  nothingCold: 'Pas de froid',
  nothingColdKnown: 'Pas de froid aux heures connues',
  verdict: {
    past: 'Limite atteinte',
    unknown: 'Certaines heures inconnues',
    notPast: 'Limite non atteinte',
  },
  limit: (value) => `Limite\u00a0: ${value}`,
  notInForecast: 'Limite non atteinte dans cette prévision',
  notBefore: (time) => `Limite non atteinte avant ${time}`,
  mayLast: 'peut durer plus longtemps',
  earlierUnknown: 'certaines heures inconnues avant',
  note: 'Une prévision ne peut pas annoncer une fermeture\u00a0: écoles et organisateurs décident d’après le relevé d’une station. Le froid peut nuire avant qu’une limite soit atteinte.',
};
