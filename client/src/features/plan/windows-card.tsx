import type { Plan } from '@windchill/core/plan/plan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerRow } from './answer-row';
import { CardAction } from './card-action';
import { noWindowAnswer, searchLine, windowAnswer } from './wording';
import { planText } from '../../i18n/catalogues/plan';
import { Card } from '../../ui/layout';
import { useColors, useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';

export function WindowsCard({ plan, onEdit }: { plan: Plan; onEdit: () => void }): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const text = useText(planText);
  const { windows, windowSearch, limit, now } = plan;
  const noWindow = noWindowAnswer(windows, windowSearch, format);
  const notes = [
    !noWindow && windowSearch.lengthMin > 60 && text.worstHour,
    !windows.complete && text.gapsLeftOut,
  ].filter(Boolean);
  return (
    <Card
      title={text.bestWindow}
      aside={<CardAction label={text.change} name={text.changeWindow} onPress={onEdit} />}
    >
      <Text size="secondary" tone="muted" style={styles.search}>
        {searchLine(windowSearch, format)}
      </Text>
      {noWindow ? (
        <AnswerRow answer={noWindow} />
      ) : (
        windows.best.map((window, rank) => (
          <View
            key={rank}
            testID="window"
            style={rank > 0 && [styles.runnerUp, { borderColor: colors.line }]}
          >
            <AnswerRow
              subject={text.ranks[rank]}
              minor={rank > 0}
              answer={windowAnswer(window, limit, now, format)}
            >
              <Pill large={rank === 0} exposure={window.worst} />
            </AnswerRow>
          </View>
        ))
      )}
      {notes.length > 0 && (
        <Text size="fine" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: -10, alignSelf: 'flex-start' },
  runnerUp: { paddingTop: space.m, borderTopWidth: 1 },
});
