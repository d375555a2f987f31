import type { Attribution } from '@windchill/core/forecast/schema';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFloating } from './use-floating';
import { Row } from '../../ui/layout';
import { ExternalLink } from '../../ui/link';
import { radius, space } from '../../ui/tokens';

export function Credits({ groups }: { groups: Attribution[][] }): ReactNode {
  const floating = useFloating();
  return (
    <Row wrap style={styles.credits}>
      {groups.map(
        (credits, index) =>
          credits.length > 0 && (
            <Row key={index} wrap style={[styles.group, floating]}>
              {credits.map((credit) => (
                <ExternalLink key={credit.text} {...credit} size={11} maxFontSizeMultiplier={1.2} />
              ))}
            </Row>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  credits: { pointerEvents: 'box-none' },
  group: {
    maxWidth: '100%',
    rowGap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
