import type { en } from '../en/plan-share';

export const fr: typeof en = {
  shareReading: 'Partager ces conditions',
  copied: 'Copié dans le presse-papiers',
  failed: 'Impossible de partager ou de copier',
  zone: (zone) => `Fuseau horaire\u00a0: ${zone}`,
  dataFrom: (time) => `Données de ${time}`,
};
