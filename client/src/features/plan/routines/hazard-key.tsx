import { HAZARDS } from '@windchill/core/exposure/hazards';
import type { Occurrence } from '@windchill/core/plan/schedule';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { skyText } from '../../../i18n/catalogues/sky';
import { Row } from '../../../ui/layout';
import { useText } from '../../../ui/preferences';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { HazardIcon } from '../../../weather/hazard-icon';

/** Names the hazard icons that these cells carry. */
export function HazardKey({ cells }: { cells: readonly Occurrence[] }): ReactNode {
  const names = useText(skyText).hazard;
  const drawn = HAZARDS.filter((hazard) => cells.some(({ hazards }) => hazards[0] === hazard));
  return (
    <Row aria-hidden wrap gap="m">
      {drawn.map((hazard) => (
        <Row key={hazard} gap="xs" style={styles.entry}>
          <HazardIcon hazard={hazard} size={14} />
          <Text size="fine" tone="muted">
            {names[hazard]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ entry: { maxWidth: '100%', paddingVertical: space.s } });
