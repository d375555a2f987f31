import { twoDigits } from '@windchill/core/local-time';

import { catalogue } from './catalogue';

/** The words of numbers and dates. They are listed because Hermes has only part of `Intl`. */
export const formatWords = catalogue({
  en: {
    decimalMark: '.',
    minus: 'minus',
    tempUnit: { C: 'degrees Celsius', F: 'degrees Fahrenheit' },
    windUnit: { kmh: 'km/h', mph: 'mph', ms: 'm/s', kn: 'knots' },
    under: (speed: string) => `under ${speed}`,
    compass: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
    spokenCompass: ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'],
    today: 'Today',
    shortToday: 'Today',
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    months: 'January February March April May June July August September October November December'.split(
      ' ',
    ),
    shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    clock: (hour: string, minute: number) => `${hour}:${twoDigits(minute)}`,
    halfDays: ['AM', 'PM'],
    days: (count: number) => (count === 1 ? '1 day' : `${count} days`),
    near: (town: string) => `Near ${town}`,
  },
  fr: {
    decimalMark: ',',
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
  },
});
