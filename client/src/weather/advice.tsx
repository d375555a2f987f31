import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Clock from 'lucide-react-native/icons/clock';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';

import type { AdviceTopic } from '../i18n/en/guidance';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

const icons: Record<AdviceTopic, LucideIcon> = {
  dress: Shirt,
  cover: Shield,
  watch: Eye,
  move: Footprints,
  time: Clock,
  indoors: House,
  wet: Droplets,
  children: Baby,
};

/** What the cold does and what to do about it, as the rows of a card. */
export function Advice({
  concern,
  advice,
}: {
  concern?: string;
  advice: [AdviceTopic, string][];
}): ReactNode {
  return (
    <>
      {concern !== undefined && <Text tone="muted">{concern}</Text>}
      {advice.map(([topic, line]) => (
        <Row key={line} gap="m">
          <Icon of={icons[topic]} tone="accent" />
          <Text>{line}</Text>
        </Row>
      ))}
    </>
  );
}
