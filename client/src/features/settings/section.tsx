import type { Attribution } from '@windchill/core/forecast/schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/layout';
import { ExternalLink } from '../../ui/link';
import { useColors } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

interface SectionProps {
  title: string;
  paragraphs: readonly string[];
  links?: readonly Attribution[];
  /** Stands between the title and the paragraphs. */
  children?: ReactNode;
}

/** One topic of a page of prose. */
export function Section({ title, paragraphs, links = [], children }: SectionProps): ReactNode {
  const colors = useColors();
  return (
    <Card title={title}>
      {children}
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map((link) => (
            <View key={link.text} style={[styles.link, { borderColor: colors.line }]}>
              <ExternalLink {...link} size="body" tone="accent" />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { marginBottom: -space.m },
  link: { borderTopWidth: 1, paddingVertical: 14 },
});
