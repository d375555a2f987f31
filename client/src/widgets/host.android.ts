import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import * as v from 'valibot';

import { androidLayout } from './android-layout';
import names from './names.json';
import type { Storage, WidgetHost } from '../ports';

const NAMES = Object.values(names.android);
const STORED_AS = 'uprightWidgetWidths';
const WidthsSchema = v.fallback(v.record(v.string(), v.number()), {});

async function addedWidgets(): Promise<WidgetInfo[]> {
  return (await Promise.all(NAMES.map(getWidgetInfo))).flat();
}

export function createWidgetHost({ deviceState }: Storage): WidgetHost {
  let stored: unknown;

  /** The library tells only the size for the way that the device is held now. */
  async function uprightWidths(): Promise<Record<string, number>> {
    const widgets = await addedWidgets();
    // A widget must be drawn even where storage fails.
    stored ??= await deviceState.get(STORED_AS).catch(() => undefined);
    const sideways = widgets.some(({ screenInfo }) => screenInfo.screenWidthDp > screenInfo.screenHeightDp);
    const widths = Object.fromEntries(widgets.map(({ widgetId, width }) => [widgetId, width]));
    if (!sideways && JSON.stringify(widths) !== JSON.stringify(stored ?? {})) {
      stored = widths;
      await deviceState.set(STORED_AS, widths).catch(() => undefined);
    }
    return v.parse(WidthsSchema, stored);
  }

  return {
    playsTimeline: false,
    mayBeInUse: async () => (await addedWidgets()).length > 0,
    async show([{ snapshot }]) {
      const upright = await uprightWidths();
      for (const widgetName of NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget({ widgetId, width, height }) {
            // Sideways a widget is wider and lower. Its picture is cut, not scaled, once the phone is upright again.
            const room = { width: Math.min(width, upright[widgetId] ?? width), height };
            return {
              light: androidLayout(snapshot, room, 'light'),
              dark: androidLayout(snapshot, room, 'dark'),
            };
          },
        });
      }
    },
    // Android calls this when a widget is added or resized, and then every half hour, with or without a network.
    onWake: (refresh) =>
      registerWidgetTaskHandler(async ({ widgetAction }) => {
        if (widgetAction !== 'WIDGET_DELETED') await refresh();
      }),
  };
}
