import { twoDigits } from '@windchill/core/forecast/local-time';

export const en = {
  decimalMark: '.',
  thousandsMark: ',',
  feet: 'ft',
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
  months: 'January February March April May June July August September October November December'.split(' '),
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  clock: (hour: string, minute: number) => `${hour}:${twoDigits(minute)}`,
  halfDays: ['AM', 'PM'],
  days: (count: number) => (count === 1 ? '1 day' : `${count} days`),
  near: (town: string) => `Near ${town}`,
  inches: 'in',
};
