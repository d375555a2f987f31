import { type ShownLimit, verdictOf } from '@windchill/core/plan/limit';
import { type ReactNode, useState } from 'react';

import type { Cell } from './cells';
import { useTextScale } from '../../../ui/text-scale';
import { openHour } from '../../../weather/open-hour';
import { OutingPill } from '../../../weather/routines/outing-pill';
import type { Summary } from '../../../weather/wording/limit';
import { Readout } from '../readout';

/** From this text size the words need the pill's room. */
const CROWDED_SCALE = 1.5;

interface HourReadoutProps {
  cell: Cell;
  words: Summary;
  limit: ShownLimit | null;
}

export function HourReadout({ cell: { slot }, words, limit }: HourReadoutProps): ReactNode {
  const scale = useTextScale();
  // It never shrinks, or the picture under it would jump to and fro as its lines wrap.
  const [minHeight, setMinHeight] = useState(72);
  const outing = { worst: slot.hour, deciding: slot.hour, verdict: verdictOf([slot], limit) };
  return (
    <Readout
      {...words}
      testID="grid-readout"
      onPress={() => openHour(slot.at)}
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))}
      style={{ minHeight }}
    >
      {scale < CROWDED_SCALE && <OutingPill outing={outing} limit={limit} />}
    </Readout>
  );
}
