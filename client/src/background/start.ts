import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createNoticeFeed } from './notice-feed';
import { startFeeds } from './refresh';
import { createWidgetFeed } from './widget-feed';
import type { Notifier, WidgetHost } from '../ports';
import type { Store } from '../state/store';

/** The system keeps a task's name across updates of the app. */
const REFRESH_TASK = 'refresh-widgets';
const REFRESH_EVERY_MIN = 30;

/** Keeps widgets and notifications up to date. Call it as the bundle loads: a background task mounts no screen. */
export function startBackground(store: Store, widgets: WidgetHost, notifier: Notifier): void {
  const refresh = startFeeds(store, [createWidgetFeed(store, widgets), createNoticeFeed(store, notifier)]);
  widgets.onWake?.(refresh);
  defineTask(REFRESH_TASK, async () =>
    (await refresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  void registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_EVERY_MIN });
}
