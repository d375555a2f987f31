import type { Sky } from '@windchill/core/forecast/schema';
import * as Cloud from 'lucide-react-native/icons/cloud';
import * as CloudFog from 'lucide-react-native/icons/cloud-fog';
import * as CloudHail from 'lucide-react-native/icons/cloud-hail';
import * as CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import * as CloudMoon from 'lucide-react-native/icons/cloud-moon';
import * as CloudRain from 'lucide-react-native/icons/cloud-rain';
import * as CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import * as CloudSnow from 'lucide-react-native/icons/cloud-snow';
import * as CloudSun from 'lucide-react-native/icons/cloud-sun';
import * as Moon from 'lucide-react-native/icons/moon';
import * as Sun from 'lucide-react-native/icons/sun';

/** The component, and its shapes for Android's widget. */
type IconModule = typeof Sun;

const BY_DAY: Record<Sky, IconModule> = {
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

export function skyIconOf(sky: Sky, night = false): IconModule {
  return (night ? BY_NIGHT : BY_DAY)[sky];
}
