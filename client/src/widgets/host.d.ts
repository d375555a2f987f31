import type { Storage, WidgetHost } from '../ports';

export function createWidgetHost(storage: Storage): WidgetHost;
