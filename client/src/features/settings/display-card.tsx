import { SettingsSchema } from '@windchill/core/user/settings';
import type { ReactNode } from 'react';

import { settingsText } from '../../i18n/catalogues/settings';
import { useStore } from '../../state/store-context';
import { useUserData } from '../../state/user/use-user-data';
import { Choice } from '../../ui/choice';
import { Card } from '../../ui/layout';
import { useText } from '../../ui/preferences';

export function DisplayCard(): ReactNode {
  const { changeSettings } = useStore();
  const text = useText(settingsText);
  const settings = useUserData((data) => data.settings);
  return (
    <Card title={text.display}>
      <Choice
        label={text.clock}
        options={SettingsSchema.entries.clock.options}
        value={settings.clock}
        nameOf={(clock) => text.clocks[clock]}
        onChange={(clock) => changeSettings({ clock })}
      />
      <Choice
        label={text.appearance}
        options={SettingsSchema.entries.appearance.options}
        value={settings.appearance}
        nameOf={(appearance) => text.appearances[appearance]}
        onChange={(appearance) => changeSettings({ appearance })}
      />
      <Choice
        label={text.language}
        options={SettingsSchema.entries.language.options}
        value={settings.language}
        nameOf={(language) => text.languages[language]}
        onChange={(language) => changeSettings({ language })}
      />
    </Card>
  );
}
