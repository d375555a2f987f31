import Copyright from 'lucide-react-native/icons/copyright';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Sigma from 'lucide-react-native/icons/sigma';
import Snowflake from 'lucide-react-native/icons/snowflake';

import { AttributionPage } from './attribution-page';
import { ExposurePage } from './exposure-page';
import { MethodPage } from './method-page';
import { PrivacyPage } from './privacy-page';
import { SourcesPage } from './sources-page';

/** Each is at `/settings/<name>`. */
export const PAGES = [
  { name: 'method', icon: Sigma, Body: MethodPage },
  { name: 'exposure', icon: Snowflake, Body: ExposurePage },
  { name: 'attribution', icon: Copyright, Body: AttributionPage },
  { name: 'privacy', icon: Lock, Body: PrivacyPage },
  { name: 'sources', icon: Landmark, Body: SourcesPage },
] as const;
