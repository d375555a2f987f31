import type { View as ForecastView } from '@windchill/core/forecast/view';
import { isPast } from '@windchill/core/plan/limit';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ExternalLink } from '../../ui/link';
import { useFormat } from '../../ui/preferences';
import { space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';
import { SummaryRow } from '../../weather/summary-row';
import { useLimit } from '../../weather/use-limit';
import type { Measured } from '../../weather/use-measured';
import { stationRow } from '../../weather/wording/measured';

/** Rows for a `ListCard`: the nearest station, and on a tap the next two. With no station, nothing. */
export function MeasuredRows({ measured, view }: { measured: Measured; view: ForecastView }): ReactNode {
  const format = useFormat();
  const limit = useLimit();
  const [open, setOpen] = useState(false);
  const { stations, attribution } = measured;
  if (stations.length === 0) return null;
  return (
    <>
      {(open ? stations : stations.slice(0, 1)).map((station, index) => {
        const past = limit !== null && isPast(limit, station);
        return (
          <SummaryRow
            key={station.id}
            {...stationRow(station, view, { nearest: index === 0, open, past }, format)}
            icon={<Icon of={RadioTower} tone="muted" />}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={styles.row}
          >
            <Pill exposure={station} past={past} />
          </SummaryRow>
        );
      })}
      {open && attribution && (
        <Row style={[styles.row, styles.credit]}>
          <ExternalLink {...attribution} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.l },
  credit: { paddingTop: space.xs, paddingBottom: 14 },
});
