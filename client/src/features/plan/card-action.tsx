import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/button';
import { space } from '../../ui/tokens';

interface CardActionProps {
  label: string;
  /** The label with its object, since several cards have the same label. */
  name: string;
  onPress: () => void;
}

/** A full-size target opposite a card's title, which leaves the title's line as low as it was. */
export function CardAction({ name, ...props }: CardActionProps): ReactNode {
  return <Button {...props} kind="plain" aria-label={name} style={styles.action} />;
}

const styles = StyleSheet.create({ action: { marginVertical: -space.m, marginHorizontal: -space.s } });
