import type { Hour } from '@windchill/core/forecast/hours';
import type { Sky } from '@windchill/core/forecast/schema';
import { skyOf } from '@windchill/core/forecast/sky';
import { isNightHour } from '@windchill/core/forecast/sun';
import type { Coordinates } from '@windchill/core/places/place';
import type { ComponentProps, ReactNode } from 'react';

import { Icon } from '../ui/icon';
import { skyIconOf } from '../ui/sky-icons';

type Look = Omit<ComponentProps<typeof Icon>, 'of'>;

/** Nothing where the sky is unknown. */
export function SkyIcon({
  sky,
  night,
  ...look
}: Look & { sky: Sky | undefined; night?: boolean }): ReactNode {
  return sky && <Icon of={skyIconOf(sky, night).default} {...look} />;
}

/** An hour's sky, with the sun or the moon of that place at its middle. */
export function HourSkyIcon({ hour, place, ...look }: Look & { hour: Hour; place: Coordinates }): ReactNode {
  return <SkyIcon sky={skyOf(hour)} night={isNightHour(place, hour)} {...look} />;
}
