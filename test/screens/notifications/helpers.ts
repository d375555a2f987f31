import { formatStamp } from '@windchill/core/forecast/local-time';
import type { Routine } from '@windchill/core/plan/choices';

import { IQALUIT, WINNIPEG, YELLOWKNIFE } from '../../forecasts';
import { centre, pending } from '../../stand-ins/native-notifications';
import { savedPlaces } from '../app';
import { launch } from '../phone';

export const daily = { weekdays: [0, 1, 2, 3, 4, 5, 6] };
export const RECESS: Routine = {
  ...daily,
  id: 'recess',
  name: 'Recess',
  startMin: 615,
  endMin: 630,
  placeId: 'Winnipeg',
  limit: { measure: 'windChill', valueC: -27 },
  notify: { when: 'always', ahead: 'evening' },
};
export const parent = (...routines: Routine[]) => ({
  saved: savedPlaces(WINNIPEG, YELLOWKNIFE),
  lastViewed: IQALUIT,
  routines,
});
export const titles = (requests = pending()) =>
  requests.map(
    ({ trigger, content }) =>
      `${formatStamp({ ms: trigger.timestamp, offsetMin: -300 }).slice(8, 16)} ${content.title}`,
  );

export function subscribe(routines = [RECESS], world = {}) {
  centre.permission = 'granted';
  return launch({ stored: parent(...routines), ...world });
}
