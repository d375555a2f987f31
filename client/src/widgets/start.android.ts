import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { androidLayout } from './android-layout';
import names from './names.json';
import { syncWidgets } from './sync';
import type { Store } from '../state/store';

export function startWidgets(store: Store): void {
  const { refreshInBackground } = syncWidgets(store, {
    playsTimeline: false,
    async show([{ snapshot }]) {
      for (const widgetName of Object.values(names.android)) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: (size) => ({
            light: androidLayout(snapshot, size, 'light'),
            dark: androidLayout(snapshot, size, 'dark'),
          }),
        });
      }
    },
  });

  // Android runs this when a widget is added or resized, and then every half hour.
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    if (widgetAction !== 'WIDGET_DELETED') await refreshInBackground();
  });
}
