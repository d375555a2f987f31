import type { WidgetSnapshot } from '@windchill/core/widget/snapshot';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';

import { widgetColors } from './colors';
import { iosLayout, type IosWidgetProps } from './ios-layout';
import names from './names.json';
import { syncWidgets } from './sync';
import type { Store } from '../state/store';

const REFRESH_TASK = 'refresh-widgets';
const REFRESH_EVERY_MIN = 30;

/** Props are stored in UserDefaults, which cannot hold null. */
function propsOf({ category, ...face }: WidgetSnapshot): IosWidgetProps {
  return { face, light: widgetColors(category, 'light'), dark: widgetColors(category, 'dark') };
}

export function startWidgets(store: Store): void {
  const widget = createWidget(names.ios, iosLayout);
  const { refreshInBackground } = syncWidgets(store, {
    playsTimeline: true,
    show: async (timeline) =>
      widget.updateTimeline(
        timeline.map(({ fromMs, snapshot }) => ({ date: new Date(fromMs), props: propsOf(snapshot) })),
      ),
  });

  defineTask(REFRESH_TASK, async () =>
    (await refreshInBackground()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  void registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_EVERY_MIN });
}
