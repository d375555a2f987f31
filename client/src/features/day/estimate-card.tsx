import type { Estimate } from '@windchill/core/forecast/hours';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { placeText } from '../../i18n/catalogues/place';
import { Card, Fill } from '../../ui/layout';
import { useFormat, useText } from '../../ui/preferences';
import { Statement } from '../../ui/statement';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Pill } from '../../weather/pill';
import { describeReading } from '../../weather/wording/reading';

interface EstimateCardProps {
  title: string;
  estimate: Estimate | null | undefined;
  children?: ReactNode;
}

export function EstimateCard({ title, estimate, children }: EstimateCardProps): ReactNode {
  const format = useFormat();
  const { est, estNote } = useText(placeText);
  const line = estimate && `${describeReading(estimate, format).line} (${est})`;
  return (
    <Card title={title}>
      {estimate && (
        <Statement says={format.aloud(line, estNote)} style={styles.row}>
          <Fill>
            <Text weight="semibold">{line}</Text>
            <Text size="secondary" tone="muted">
              {estNote}
            </Text>
          </Fill>
          <Pill exposure={estimate} />
        </Statement>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.m } });
