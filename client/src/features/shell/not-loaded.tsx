import { useNavigation } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TabBar } from './tab-bar';
import { commonText } from '../../i18n/catalogues/common';
import { shellText } from '../../i18n/catalogues/shell';
import { Banner } from '../../ui/banner';
import { Row } from '../../ui/layout';
import { goTo } from '../../ui/navigation';
import { useColors, useText } from '../../ui/preferences';
import { BackButton, Frame, Page } from '../../ui/screen';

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
    <BareScreen failed={failed}>
      {failure || <ActivityIndicator aria-label={text.loading} color={colors.accent} />}
    </BareScreen>
  );
}

/** A screen that opens over the tabs brings its own ways out, so that a failure is no dead end. */
function BareScreen({ failed, children }: { failed: boolean; children: ReactNode }): ReactNode {
  const isOverTabs = useNavigation().getState()?.type === 'stack';
  return (
    <>
      <Frame>
        <Page>
          {isOverTabs && (
            <Row>
              <BackButton />
            </Row>
          )}
          <View style={styles.center}>{children}</View>
        </Page>
      </Frame>
      {isOverTabs && failed && <TabBar selectedRoute={undefined} onSelect={({ path }) => goTo(path)} />}
    </>
  );
}

const styles = StyleSheet.create({ center: { flex: 1, justifyContent: 'center' } });
