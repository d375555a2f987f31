import { summariseSky } from '@windchill/core/forecast/sky';
import { isSunUp } from '@windchill/core/forecast/sun';
import type { Coordinates } from '@windchill/core/places/place';
import type { Plan } from '@windchill/core/plan/plan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardAction } from './card-action';
import { Finding } from './finding';
import { noWindowWords, searchLine, windowWords } from './window-words';
import { planText } from '../../i18n/catalogues/plan';
import { Card } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { openHour } from '../../weather/open-hour';
import { OutingPill } from '../../weather/routines/outing-pill';
import { SkyIcon } from '../../weather/sky-icon';
import { SummaryRow } from '../../weather/summary-row';

interface WindowsCardProps {
  plan: Plan;
  place: Coordinates;
  onEdit: () => void;
}

export function WindowsCard({ plan, place, onEdit }: WindowsCardProps): ReactNode {
  const format = useFormat();
  const text = useText(planText);
  const { best, complete } = plan.windows;
  const rows = best.map((window, rank) => {
    const { full, ...words } = windowWords(window, plan, format);
    const night = !isSunUp(place, (window.from.ms + window.to.ms) / 2);
    return (
      <SummaryRow
        key={rank}
        testID="window"
        {...words}
        says={format.aloud(text.ranks[rank], words.title, full)}
        icon={<SkyIcon sky={summariseSky(window.hours).sky} night={night} size={22} />}
        onPress={() => openHour(window.from)}
      >
        <OutingPill outing={window} limit={plan.limit} />
      </SummaryRow>
    );
  });
  return (
    <Card
      title={text.bestWindow}
      aside={<CardAction label={text.change} name={text.changeWindow} onPress={onEdit} />}
    >
      <Text size="secondary" tone="muted" style={styles.search}>
        {searchLine(plan.windowSearch, format)}
      </Text>
      {rows.length > 0 ? (
        <View style={styles.rows}>{rows}</View>
      ) : (
        <Finding {...noWindowWords(plan, format)} />
      )}
      {!complete && (
        <Text size="fine" tone="muted">
          {text.gapsLeftOut}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: -10, alignSelf: 'flex-start' },
  rows: { marginBottom: -space.m },
});
