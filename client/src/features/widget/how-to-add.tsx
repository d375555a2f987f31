import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { widgetSetupText } from '../../i18n/catalogues/widget-setup';
import { Card, Row } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { Text } from '../../ui/text';

export function HowToAdd(): ReactNode {
  const text = useText(widgetSetupText);
  const phone = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : null;
  return (
    <Card title={text.howToAdd}>
      {phone &&
        text.steps[phone].map((step, index) => (
          <Row key={step} accessible gap="m" style={styles.step}>
            <Text weight="bold" tone="accent" style={styles.count}>
              {index + 1}
            </Text>
            <Text>{step}</Text>
          </Row>
        ))}
      <Text size="secondary" tone="muted">
        {phone ? text.refresh[phone] : text.phoneOnly}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' }, count: { flexShrink: 0 } });
