import { createFormat } from '../client/src/i18n/format/format';

export const METRIC = createFormat({ tempUnit: 'C', windUnit: 'kmh', clock: '24h' }, 'en');
export const IMPERIAL = createFormat({ tempUnit: 'F', windUnit: 'mph', clock: '24h' }, 'en');
export const FRENCH = createFormat({ tempUnit: 'C', windUnit: 'kmh', clock: '24h' }, 'fr');
