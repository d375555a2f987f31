import type { SunDay } from '@windchill/core/forecast/sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';

import { dayText } from '../../i18n/catalogues/day';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

const icons = { sunrise: Sunrise, sunset: Sunset, polarNight: Moon, midnightSun: Sun };

export function SunLine({ sun }: { sun: SunDay }): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(dayText);
  const facts =
    sun.kind === 'crossing'
      ? sun.events.map(({ kind, at }) => ({ kind, line: `${text[kind]} ${format.time(at)}` }))
      : [{ kind: sun.kind, line: text[sun.kind] }];
  return (
    <Row wrap gap="xl" style={{ paddingTop: space.m, borderTopWidth: 1, borderColor: colors.line }}>
      {facts.map(({ kind, line }) => (
        <Row key={kind} style={{ maxWidth: '100%' }}>
          <Icon of={icons[kind]} tone="accent" />
          <Text size={14}>{line}</Text>
        </Row>
      ))}
    </Row>
  );
}
