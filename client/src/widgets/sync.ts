import { languageOf } from '@windchill/core/user/settings';
import { widgetPlace } from '@windchill/core/user/user-data';
import pLimit from 'p-limit';

import { createFormat } from '../i18n/format/format';
import type { WidgetHost } from '../ports';
import type { Store } from '../state/store';
import { type WidgetSubject, widgetTimeline } from '../weather/wording/widget-timeline';

export interface WidgetSync {
  /** Draws from the cache, then fetches the widget's place. Resolves, once all is stored, to whether it worked. */
  refreshInBackground(): Promise<boolean>;
}

/** The one writer of the widgets' timeline. It follows the store, so that no screen has to remember to. */
export function syncWidgets({ clock, ports, user, weather }: Store, host: WidgetHost): WidgetSync {
  // In turn, so that a slow read of one place cannot finish after, and draw over, a later choice.
  const inTurn = pLimit(1);
  let shown: { choices: string; forecast: WidgetSubject['forecast'] } | undefined;

  async function write({ always }: { always: boolean }): Promise<void> {
    const { status, data } = await user.load();
    const unreadable = status !== 'ready';
    // A timeline that plays on stays right and ends by itself. A picture has to be taken down.
    if (unreadable && host.playsTimeline) return;

    const place = unreadable ? null : widgetPlace(data);
    const forecast = place ? await weather.cachedForecast(place) : undefined;
    const choices = JSON.stringify([unreadable, place, data.settings, clock.errorMs()]);
    if (!always && shown?.choices === choices && shown.forecast === forecast) return;

    const format = createFormat(data.settings, languageOf(data.settings.language, ports.device.locale()));
    const timeline = widgetTimeline({ place, forecast, unreadable }, format, clock.now());
    // The system plays it by the device's clock.
    for (const entry of timeline) entry.fromMs = clock.toDeviceMs(entry.fromMs);
    await host.show(timeline);
    shown = { choices, forecast };
  }

  const succeeds = (work: Promise<unknown>): Promise<boolean> =>
    work.then(
      () => true,
      () => false,
    );
  const draw = (options = { always: false }): Promise<boolean> => succeeds(inTurn(write, options));

  async function refresh(options: { background: boolean }): Promise<boolean> {
    // A process that only runs tasks has no "Try again" button.
    if (options.background && (await user.load()).status === 'unreadable') {
      await user.reload();
    }
    await draw({ always: true });
    const { status, data } = user.current();
    if (status !== 'ready') return false;

    const place = widgetPlace(data);
    const fetched = !place || (await succeeds(weather.freshForecast(place, options)));
    const drawn = await draw();
    await weather.whenStored();
    return fetched && drawn;
  }

  for (const source of [user, weather, clock]) source.subscribe(() => void draw());
  ports.device.watchForeground((inFront) => {
    // Time has passed since the last visit, and the device's language or zone may have changed.
    if (inFront) void refresh({ background: false });
    // The hour may have turned during this one, and a picture must not then disagree with the app.
    else if (!host.playsTimeline) void draw({ always: true });
  });

  return { refreshInBackground: () => refresh({ background: true }) };
}
