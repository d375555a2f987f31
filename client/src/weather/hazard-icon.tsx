import type { Hazard } from '@windchill/core/exposure/hazards';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import Droplets from 'lucide-react-native/icons/droplets';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { Icon } from '../ui/icon';

const ICONS = { freezingRain: CloudRainWind, blowingSnow: Wind, wetCold: Droplets };

export function HazardIcon({ hazard, size }: { hazard: Hazard; size: number }): ReactNode {
  return <Icon of={ICONS[hazard]} size={size} tone="precipitation" />;
}
