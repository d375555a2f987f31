import type { CategoryKey } from '@windchill/core/exposure/exposure';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';

import { guidanceText } from '../i18n/catalogues/guidance';
import type { AdviceTopic } from '../i18n/en/guidance';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { useText } from '../ui/preferences';
import { Text } from '../ui/text';

const icons: Record<AdviceTopic, LucideIcon> = {
  dress: Shirt,
  cover: Shield,
  watch: Eye,
  move: Footprints,
  time: Clock,
  indoors: House,
};

/** What a category means and what to do about it, as the rows of a card. */
export function Advice({ category }: { category: CategoryKey }): ReactNode {
  const { concern, advice } = useText(guidanceText).byCategory[category];
  return (
    <>
      <Text tone="muted">{concern}</Text>
      {advice.map(([topic, line]) => (
        <Row key={topic} gap="m">
          <Icon of={icons[topic]} tone="accent" />
          <Text>{line}</Text>
        </Row>
      ))}
    </>
  );
}
