import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DisplayCard } from './display-card';
import { PageRows, WidgetRow } from './link-rows';
import { StoredData } from './stored-data';
import { commonText } from '../../i18n/catalogues/common';
import { settingsText } from '../../i18n/catalogues/settings';
import { useStore } from '../../state/store-context';
import { Card, Columns, useWide } from '../../ui/layout';
import { useText } from '../../ui/preferences';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { UnitChoices } from '../../ui/unit-choices';

export function SettingsScreen(): ReactNode {
  const { changeSettings } = useStore();
  const text = useText(settingsText);
  const common = useText(commonText);
  return (
    <Screen columns back={!useWide()} gear={false} title={common.settings}>
      <Columns
        first={
          <>
            <Card title={text.units}>
              <UnitChoices onChange={changeSettings} />
            </Card>
            <DisplayCard />
          </>
        }
        second={
          <>
            <WidgetRow />
            <PageRows />
            <StoredData />
            <Text size="fine" tone="muted" style={styles.note}>
              {common.disclaimer}
            </Text>
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 6 } });
