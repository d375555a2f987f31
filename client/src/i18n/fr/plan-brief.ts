import type { en } from '../en/plan-brief';

export const fr: typeof en = {
  verdict: {
    past: 'Limite atteinte',
    unknown: 'Certaines heures inconnues',
    notPast: 'Limite non atteinte',
  },
  shortLimit: { windChill: (value) => `limite de ${value}`, air: (value) => `limite de ${value} pour l’air` },
  limit: (value) => `Limite\u00a0: ${value}`,
  pastUntil: (time) => `Limite atteinte jusqu’à ${time}`,
  again: (time) => `de nouveau dès ${time}`,
  notInForecast: 'Limite non atteinte dans cette prévision',
  notBefore: (time) => `Limite non atteinte avant ${time}`,
  mayLast: 'peut durer plus longtemps',
  earlierUnknown: 'certaines heures inconnues avant',
  note: 'Une prévision ne peut pas annoncer une fermeture\u00a0: écoles et organisateurs décident d’après le relevé d’une station. Le froid peut nuire avant qu’une limite soit atteinte.',
};
