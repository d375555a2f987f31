import type { CategoryKey } from '@windchill/core/exposure';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Row } from './layout';
import { useText } from './preferences';
import { Text } from './text';
import { type AdviceTopic, guidanceText } from '../text/guidance';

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
