import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useRef } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { PageScrollContext } from './in-sight';
import { Row, useWide } from './layout';
import { goBack } from './navigation';
import { usePageTitle } from './page-title';
import { useColors, useText } from './preferences';
import { SettingsGear } from './settings-gear';
import { Text } from './text';
import { useTextScale } from './text-scale';
import { PAGE_WIDTH, space } from './tokens';
import { commonText } from '../i18n/catalogues/common';

/** The ground of a screen: its colour, clear of the status bar, notches and keyboard. */
export function Frame({ children }: { children?: ReactNode }): ReactNode {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so its window no longer shrinks for the keyboard. iOS adjusts the scroll view.
    <KeyboardAvoidingView
      role="main"
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={[
        styles.frame,
        { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface PageProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  /** The content has two columns on a wide screen. */
  columns?: boolean;
}

/** A scrolling column of cards, centred on a wide screen. */
export function Page({ columns, children, refreshControl }: PageProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[
        styles.page,
        { maxWidth: columns && wide ? PAGE_WIDTH.wide : PAGE_WIDTH.narrow, paddingBottom: space.xl + bottom },
      ]}
    >
      <PageScrollContext value={scrollRef}>{children}</PageScrollContext>
    </ScrollView>
  );
}

export function BackButton(): ReactNode {
  return <IconButton label={useText(commonText).back} icon={ChevronLeft} onPress={goBack} />;
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  back?: boolean;
  /** A screen without a back button is a tab, and has the way to Settings. */
  gear?: boolean;
  actions?: ReactNode;
}

const LONG_TITLE = 24;
const LETTER_WIDTH = 14;

/** Names the screen, in a browser's tab too. */
export function Header({ title, subtitle, back, gear = !back, actions }: HeaderProps): ReactNode {
  usePageTitle(title);
  const scale = useTextScale();
  // Rather than break a word, the buttons drop below the title.
  const longestWord = Math.max(...title.split(/[ -]/).map((word) => word.length));
  return (
    <Row wrap style={styles.header}>
      {back && <BackButton />}
      <View style={[styles.titles, { flexBasis: Math.max(110, longestWord * LETTER_WIDTH) * scale }]}>
        <Text
          heading={1}
          size={title.length > LONG_TITLE ? 'large' : 'title'}
          weight="bold"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="secondary" tone="muted">
            {subtitle || ' '}
          </Text>
        )}
      </View>
      {(actions || gear) && (
        <Row style={styles.actions}>
          {actions}
          {gear && <SettingsGear />}
        </Row>
      )}
    </Row>
  );
}

export function Screen({ columns, refreshControl, children, ...header }: HeaderProps & PageProps): ReactNode {
  return (
    <Frame>
      <Page columns={columns} refreshControl={refreshControl}>
        <Header {...header} />
        {children}
      </Page>
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  page: { flexGrow: 1, width: '100%', alignSelf: 'center', padding: space.l, gap: space.m },
  header: { minHeight: 52, alignContent: 'center' },
  actions: { marginLeft: 'auto' },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: space.xs },
  title: { letterSpacing: -0.5 },
});
