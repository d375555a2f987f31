import type { Site } from '@windchill/core/places/place';
import { languageOf } from '@windchill/core/user/settings';
import type { UserData } from '@windchill/core/user/user-data';
import pLimit from 'p-limit';

import { createFormat, type Format } from '../i18n/format/format';
import type { Store } from '../state/store';

/** Something that shows weather outside the app. */
export interface Feed {
  placesOf(data: UserData): Promise<Site[]>;
  /**
   * From stored forecasts alone. `data` is null where it cannot be read. Unless `forced`, it may skip what it has
   * already published.
   */
  publish(data: UserData | null, format: Format, forced: boolean): Promise<void>;
}

function succeeds(work: Promise<unknown>[]): Promise<boolean> {
  return Promise.allSettled(work).then((all) => all.every(({ status }) => status === 'fulfilled'));
}

/**
 * Has the feeds follow the store, so that no screen has to remember them. Gives the refresh for background tasks,
 * which resolves, once all is stored, to whether it worked.
 */
export function startFeeds({ clock, ports, user, weather }: Store, feeds: Feed[]): () => Promise<boolean> {
  // In turn, so that a slow read of one place cannot finish after, and undo, a later choice.
  const inTurn = pLimit(1);

  const publish = ({ forced } = { forced: false }): Promise<boolean> =>
    inTurn(async () => {
      await clock.load();
      const { status, data } = user.current();
      const format = createFormat(data.settings, languageOf(data.settings.language, ports.device.locale()));
      return succeeds(feeds.map((feed) => feed.publish(status === 'ready' ? data : null, format, forced)));
    });

  async function refresh(options: { background: boolean }): Promise<boolean> {
    // A process that only runs tasks has no "Try again" button.
    if (options.background && (await user.load()).status === 'unreadable') await user.reload();
    await publish({ forced: true });
    const { status, data } = user.current();
    if (status !== 'ready') return false;

    const places = await Promise.all(feeds.map((feed) => feed.placesOf(data)));
    // All at once: Android gives a widget's task 30 seconds.
    const fetched = await succeeds(places.flat().map((place) => weather.freshForecast(place, options)));
    const published = await publish();
    await weather.whenStored();
    return fetched && published;
  }

  for (const source of [user, weather, clock]) source.subscribe(() => void publish());
  // Between visits and during one, the hour, the device's language or zone, or a permission may have changed.
  ports.device.watchForeground((inFront) => {
    void (inFront ? refresh({ background: false }) : publish({ forced: true }));
  });

  return () => refresh({ background: true });
}
