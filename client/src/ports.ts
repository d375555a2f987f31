import type { AlertReport } from '@windchill/core/forecast/alerts';
import type { CacheEntry } from '@windchill/core/forecast/eviction';
import type { Observations } from '@windchill/core/forecast/observations';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Language } from '@windchill/core/languages';
import type { Layer } from '@windchill/core/layer/schema';
import type { Coordinates, NearbyTown } from '@windchill/core/places/place';
import type { SearchAnswer } from '@windchill/core/places/search-answer';
import type { NoticeTarget } from '@windchill/core/plan/notices';
import type { DeviceLocale } from '@windchill/core/user/settings';
import type { UserData } from '@windchill/core/user/user-data';
import type { WidgetTimeline } from '@windchill/core/widget/snapshot';

/** No connection was made. Any other rejection means that something answered badly, or too late. */
export class UnreachableError extends Error {}

/** The backend answered 429 or 503. */
export class BusyError extends Error {
  /** When it will take the request again, on the device's clock, where it says. */
  readonly retryAtMs: number | undefined;

  constructor(retryAtMs?: number) {
    super('The backend is busy');
    this.retryAtMs = retryAtMs;
  }
}

export interface ServerClock {
  /** Hears the backend's time from each response that proves it, before that response is handed on. */
  watchTime(listener: (serverMs: number) => void): void;
}

export interface WeatherSource {
  /** `background` says that nobody is using the app: one provider's terms forbid such requests. */
  getForecast(
    lat: number,
    lon: number,
    options?: { background?: boolean; elevationM?: number },
  ): Promise<Forecast>;
}

export interface ObservationSource {
  /** With a height, only stations at a similar one. */
  getObservations(lat: number, lon: number, elevationM?: number): Promise<Observations>;
}

export interface LayerSource {
  /** Its frames' tiles are whole addresses, which a map can load. */
  getLayer(): Promise<Layer>;
  /** Rejects unless the tile arrives. */
  loadTile(url: string): Promise<void>;
}

export interface AlertSource {
  getAlerts(lat: number, lon: number, language: Language): Promise<AlertReport>;
}

export type ProgressListener = (fraction: number) => void;

/** The server's list of places is in a format that only a newer app reads. */
export class OutdatedError extends Error {
  constructor(readonly update: () => Promise<void>) {
    super('The app is older than its server');
  }
}

export interface PlaceSearch {
  /** Fetches what `searchLargeTowns` needs, ahead of a first search. Never rejects. */
  prefetch(): Promise<void>;
  /** Makes the whole list ready. `search` and `nearest` wait for the same. Only a download reports progress. */
  prepare(onProgress?: ProgressListener): Promise<void>;
  /** Among equals, what lies close to `near` comes first. */
  search(text: string, language: Language, near?: Coordinates): Promise<SearchAnswer>;
  /** Answers while the whole list is still on its way. */
  searchLargeTowns: PlaceSearch['search'];
  nearest(point: Coordinates, language: Language): Promise<NearbyTown | null>;
}

export type LocationRefusal = 'denied' | 'off';

export interface Locator {
  /** Asks for permission if need be. The person may take any time to answer. */
  requestAccess(): Promise<'granted' | LocationRefusal>;
  /** May reject, or never settle. `noService`: Android finds a position only through Google Play services. */
  getPosition(): Promise<Coordinates | 'denied' | 'noService'>;
}

export interface CachedResponse extends CacheEntry {
  body: string;
}

export interface ResponseCache {
  getItem(key: string): Promise<CachedResponse | undefined>;
  setItem(key: string, response: CachedResponse): Promise<void>;
  removeItem(key: string): Promise<void>;
  list(): Promise<(CacheEntry & { key: string })[]>;
}

/** Another browser tab holds the stored data. Reading again takes it over. */
export class OpenElsewhereError extends Error {}

/** A browser could not download the code that reads the stored data. The data itself is sound. */
export class NotLoadedError extends Error {}

export interface Storage {
  /**
   * What has been stored so far. Rejects, and changes nothing, where that cannot be read. Storage that is sure to be
   * empty may answer before it has opened, and calls `onLateFailure` if it then cannot.
   */
  read(onLateFailure?: (error: unknown) => void): Promise<Partial<UserData>>;
  /** All of it or none. */
  write(change: Partial<UserData>, options?: { clearCache?: boolean }): Promise<void>;
  /** Deletes everything, also what cannot be read. */
  erase(): Promise<void>;
  cache: ResponseCache;
  /** What the app notes about this device, as JSON. It is no part of a backup. */
  deviceState: {
    get(name: string): Promise<unknown>;
    set(name: string, value: unknown): Promise<void>;
  };
}

export interface Files {
  /** By the share sheet, or as a download. */
  exportJson(name: string, text: string): Promise<void>;
  /** A file over the limit is not read. */
  pickText(
    maxBytes: number,
  ): Promise<{ kind: 'text'; text: string } | { kind: 'tooLarge' } | { kind: 'cancelled' }>;
  /** Deletes the app's own copy of the last export. */
  discardCopies(): void;
}

type Watch = (listener: (value: boolean) => void) => () => void;

export interface Device {
  locale(): DeviceLocale;
  watchOnline: Watch;
  watchForeground: Watch;
}

/** A phone's home screen. A browser has none. */
export interface WidgetHost {
  /** Whether the system moves on through a timeline by itself. Otherwise it keeps showing the first entry. */
  playsTimeline: boolean;
  mayBeInUse(): Promise<boolean>;
  show(timeline: WidgetTimeline): Promise<void>;
  /** Where the system wakes the app for its widgets. */
  onWake?(refresh: () => Promise<unknown>): void;
}

/** Once `refused`, only the phone's settings can grant it. */
export type NotifyAccess = 'granted' | 'askable' | 'refused';

export interface LocalNotification {
  id: string;
  /** On the device's clock. */
  atMs: number;
  title: string;
  body: string;
  /** What a tap opens. */
  target: NoticeTarget;
}

export interface Notifier {
  access(): Promise<NotifyAccess>;
  /** Prompts if the system still will. The person may take any time to answer. */
  requestAccess(): Promise<NotifyAccess>;
  /** Replaces all that are pending, except those counted as `sent`: Android may deliver late. */
  schedule(notifications: LocalNotification[], options: { sent: string[]; channel: string }): Promise<void>;
  /** Cancels those that are pending, and takes back those delivered. */
  clear(): Promise<void>;
  /** Also hears of the tap that started the app. */
  watchTaps(listener: (target: NoticeTarget) => void): () => void;
}

export interface Ports {
  weather: WeatherSource;
  observations: ObservationSource;
  layer: LayerSource;
  alerts: AlertSource;
  serverClock: ServerClock;
  places: PlaceSearch;
  storage: Storage;
  files: Files;
  locator: Locator;
  device: Device;
  newId(): string;
  /** A browser has none. */
  notifier?: Notifier;
}
