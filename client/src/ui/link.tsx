import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './text';
import { fontSize } from './tokens';

interface ExternalLinkProps extends Pick<TextProps, 'size' | 'tone' | 'maxFontSizeMultiplier'> {
  text: string;
  url: string;
  /** A part of the text to show in its place. A screen reader still says it all. */
  shown?: string;
}

/** Opens a web page. Spread a provider's attribution into it to give the credit that its licence demands. */
export function ExternalLink({
  text,
  url,
  shown,
  size = 'fine',
  tone = 'muted',
  ...look
}: ExternalLinkProps): ReactNode {
  return (
    <Link href={url} target="_blank" rel="noreferrer" aria-label={shown && text} style={styles.target}>
      <Text {...look} size={size} tone={tone} style={styles.text}>
        {shown ?? text}
      </Text>
    </Link>
  );
}

const styles = StyleSheet.create({
  // The padding makes a line of fine print 44 points tall to a thumb, and the margin takes the room back.
  target: {
    paddingVertical: 14,
    marginVertical: -14,
    flexShrink: 1,
    maxWidth: '100%',
    fontSize: fontSize.fine,
    lineHeight: 16,
    zIndex: 1,
  },
  text: { textDecorationLine: 'underline' },
});
