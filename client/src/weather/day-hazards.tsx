import type { Slot } from '@windchill/core/forecast/hours';
import { hazardSpellsOf } from '@windchill/core/forecast/spells';
import type { ReactNode } from 'react';

import { HazardIcon } from './hazard-icon';
import { dayHazardLine } from './wording/hazards';
import { Row } from '../ui/layout';
import { useFormat } from '../ui/preferences';
import { Text } from '../ui/text';

/** A line for each hazard in one day's hours, with its times. */
export function DayHazards({ slots }: { slots: readonly Slot[] }): ReactNode {
  const format = useFormat();
  return hazardSpellsOf(slots).map((each) => (
    <Row key={each.hazard} gap="xs">
      <HazardIcon hazard={each.hazard} size={16} />
      <Text size="secondary" weight="semibold" tone="precipitation">
        {dayHazardLine(each, format)}
      </Text>
    </Row>
  ));
}
