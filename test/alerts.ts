import { makeAlert } from './forecasts';

const text = [
  '* WHAT...Blizzard conditions, with winds gusting as high as 55 mph',
  'and wind chills as low as 45 below zero.',
  '',
  '* IMPACTS...',
  '- Travel could be very difficult to impossible, above all in open',
  'country.',
  '- Exposed skin can freeze in as little as 10 minutes.',
].join('\n');

/** In the wrong order, and wrapped as the US service wraps them. */
export const FIVE_ALERTS = [
  { event: 'Special Weather Statement' },
  { event: 'Winter Weather Advisory' },
  { event: 'Blizzard Warning' },
  {
    event: 'Extreme Cold Watch',
    cold: true,
    startsAt: '2027-01-09T18:00:00-05:00',
    endsAt: '2027-01-10T12:00:00-05:00',
  },
  { event: 'Cold Weather Advisory', cold: true },
].map((alert) => makeAlert({ id: alert.event, cold: false, text, ...alert }));
