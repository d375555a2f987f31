import type { Settings } from '@windchill/core/user/settings';
import { viewedPlace } from '@windchill/core/user/user-data';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { widgetSetupText } from '../../i18n/catalogues/widget-setup';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { arrowKeys } from '../../ui/arrow-keys';
import { Icon } from '../../ui/icon';
import { ListCard, ListRow } from '../../ui/list';
import { useFormat, useText } from '../../ui/preferences';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

interface OptionProps {
  title: string;
  detail: string;
  chosen: boolean;
  widgetSource: Settings['widgetSource'];
}

function Option({ chosen, widgetSource, ...words }: OptionProps): ReactNode {
  const { changeSettings } = useStore();
  return (
    <ListRow
      {...words}
      role="radio"
      aria-checked={chosen}
      after={chosen && <Icon of={Check} tone="accent" />}
      onPress={() => changeSettings({ widgetSource })}
    />
  );
}

export function SourceChoice(): ReactNode {
  const text = useText(widgetSetupText);
  const format = useFormat();
  const saved = useUserData((data) => data.saved);
  const viewed = useUserData(viewedPlace);
  const source = useUserData(({ settings }) => settings.widgetSource);
  const followed = saved.find(({ id }) => source.type === 'saved' && source.placeId === id);
  return (
    <>
      <Text heading={2} size={16} weight="semibold" style={styles.inset}>
        {text.source}
      </Text>
      <ListCard role="radiogroup" aria-label={text.source} {...arrowKeys}>
        <Option
          title={text.lastViewed}
          detail={viewed?.name ?? text.noneViewed}
          chosen={!followed}
          widgetSource={{ type: 'last' }}
        />
        {saved.map((place) => (
          <Option
            key={place.id}
            title={place.name}
            detail={format.area(place)}
            chosen={place === followed}
            widgetSource={{ type: 'saved', placeId: place.id }}
          />
        ))}
      </ListCard>
      {saved.length === 0 && (
        <Text size="secondary" tone="muted" style={styles.inset}>
          {text.saveHint}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } });
