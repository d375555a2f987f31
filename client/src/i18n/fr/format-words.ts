import { twoDigits } from '@windchill/core/forecast/local-time';

import type { en } from '../en/format-words';

export const fr: typeof en = {
  decimalMark: ',',
  thousandsMark: '\u00a0',
  feet: 'pi',
  minus: 'moins',
  tempUnit: { C: 'degrés Celsius', F: 'degrés Fahrenheit' },
  windUnit: { kmh: 'km/h', mph: 'mi/h', ms: 'm/s', kn: 'nœuds' },
  under: (speed) => `moins de ${speed}`,
  compass: ['N', 'NE', 'E', 'SE', 'S', 'SO', 'O', 'NO'],
  spokenCompass: ['nord', 'nord-est', 'est', 'sud-est', 'sud', 'sud-ouest', 'ouest', 'nord-ouest'],
  today: 'Aujourd’hui',
  shortToday: 'Auj.',
  weekdays: 'dimanche lundi mardi mercredi jeudi vendredi samedi'.split(' '),
  shortWeekdays: 'dim. lun. mar. mer. jeu. ven. sam.'.split(' '),
  months: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre'.split(' '),
  shortMonths: 'janv. févr. mars avr. mai juin juill. août sept. oct. nov. déc.'.split(' '),
  clock: (hour, minute) => `${hour}\u00a0h\u00a0${twoDigits(minute)}`,
  halfDays: ['a.m.', 'p.m.'],
  days: (count) => (count === 1 ? '1 jour' : `${count} jours`),
  near: (town) => (/^[AÀÂEÉÈIÎOÔU]/.test(town) ? `Près d’${town}` : `Près de ${town}`),
  inches: 'po',
};
