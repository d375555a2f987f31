import type { Hour } from '@windchill/core/forecast/hours';
import type { Sky } from '@windchill/core/forecast/schema';
import { skyOf } from '@windchill/core/forecast/sky';
import { isNightHour } from '@windchill/core/forecast/sun';
import type { Coordinates } from '@windchill/core/places/place';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ComponentProps, ReactNode } from 'react';

import { Icon } from '../ui/icon';

const BY_DAY: Record<Sky, LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  rain: CloudRain,
  freezingRain: CloudRainWind,
  sleet: CloudHail,
  snow: CloudSnow,
  thunder: CloudLightning,
};
const BY_NIGHT = { ...BY_DAY, clear: Moon, partlyCloudy: CloudMoon };

type Look = Omit<ComponentProps<typeof Icon>, 'of'>;

/** Nothing where the sky is unknown. */
export function SkyIcon({
  sky,
  night,
  ...look
}: Look & { sky: Sky | undefined; night?: boolean }): ReactNode {
  return sky && <Icon of={(night ? BY_NIGHT : BY_DAY)[sky]} {...look} />;
}

/** An hour's sky, with the sun or the moon of that place at its middle. */
export function HourSkyIcon({ hour, place, ...look }: Look & { hour: Hour; place: Coordinates }): ReactNode {
  return <SkyIcon sky={skyOf(hour)} night={isNightHour(place, hour)} {...look} />;
}
