import { catalogue } from './catalogue';

export const chartText = catalogue({
  en: {
    now: 'Now',
    hourly: (from: string, to: string) => `Hourly chart from ${from} to ${to}`,
    range: (name: string, low: string, high: string) => `${name} between ${low} and ${high}`,
  },
  fr: {
    now: 'Maint.',
    hourly: (from, to) => `Graphique horaire de ${from} à ${to}`,
    range: (name, low, high) => `${name} entre ${low} et ${high}`,
  },
});
