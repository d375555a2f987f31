import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { shellText } from '../../i18n/catalogues/shell';
import { Banner } from '../../ui/banner';
import { useColors, useText } from '../../ui/preferences';
import { Frame, Page } from '../../ui/screen';

interface NotLoadedProps {
  screen: boolean;
  failed: boolean;
  onRetry: () => void;
}

/** Stands in for a screen, or a part of one, whose code has not arrived. */
export function NotLoaded({ screen, failed, onRetry }: NotLoadedProps): ReactNode {
  const colors = useColors();
  const text = useText(commonText);
  const { notLoaded } = useText(shellText);
  const failure = failed && (
    <Banner icon={CloudOff} message={notLoaded} action={{ label: text.retry, onPress: onRetry }} />
  );
  if (!screen) return failure;
  return (
    <Frame>
      <Page>
        <View style={styles.center}>
          {failure || <ActivityIndicator aria-label={text.loading} color={colors.accent} />}
        </View>
      </Page>
    </Frame>
  );
}

const styles = StyleSheet.create({ center: { flex: 1, justifyContent: 'center' } });
