import type { UserData } from '@windchill/core/user/user-data';

const createdAt = '2027-01-05T09:00:00.000Z';
const viewed = { name: 'The lake', nameTyped: true, lat: 50.4321, lon: -96.9 };

/** Every kind of thing that a person can store. */
export const FULL_USER_DATA: UserData = {
  saved: [
    {
      id: 'home',
      name: 'Chez Zoé <3',
      nameTyped: true,
      region: 'Manitoba',
      country: 'Canada',
      labelLanguage: 'en',
      lat: 49.8951,
      lon: -97.1384,
      timezone: 'America/Winnipeg',
      createdAt,
    },
    {
      id: 'summit',
      name: 'Mount Washington',
      region: 'New Hampshire',
      country: 'United States',
      labelLanguage: 'en',
      lat: 44.2705,
      lon: -71.3033,
      elevationM: 1917,
      createdAt,
    },
  ],
  lastViewed: viewed,
  recent: [viewed],
  limit: { measure: 'windChill', valueC: ((-17 - 32) * 5) / 9 },
  routines: [
    {
      id: 'bus',
      name: 'Bus',
      weekdays: [1, 2, 3, 4, 5],
      startMin: 450,
      endMin: 465,
      limit: { measure: 'windChill', valueC: -45 },
      placeId: 'summit',
      ownSpeedKmh: 12.5,
      notify: { when: 'trouble', ahead: 'evening' },
    },
    { id: 'shift', name: 'Night shift', weekdays: [0, 6], startMin: 1320, endMin: 1800 },
  ],
  windowSearch: { lengthMin: 90, aheadHours: 72, allowed: 'daylight', startMin: 540, endMin: 1020 },
  settings: {
    tempUnit: 'F',
    windUnit: 'kn',
    appearance: 'dark',
    clock: '12h',
    language: 'en',
    widgetSource: { type: 'saved', placeId: 'summit' },
  },
};
