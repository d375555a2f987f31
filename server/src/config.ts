import { isIP } from 'node:net';

import * as v from 'valibot';

export class SettingError extends Error {}

function wholeNumber(max: number): v.GenericSchema<string, number> {
  const message = `must be a whole number from 0 to ${max}`;
  return v.pipe(v.string(), v.digits(message), v.transform(Number), v.maxValue(max, message));
}

function isAddressOrRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text.trim()) ?? [];
  return isIP(address) !== 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

const OriginSchema = v.pipe(
  v.string(),
  v.check(
    (text) => /^https?:\/\/[^/?#@]+\/?$/.test(text) && URL.canParse(text),
    'must be an origin such as https://example.org, with no path',
  ),
);

const SWITCH = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

const ConfigSchema = v.object({
  PORT: v.optional(wholeNumber(65_535), '8787'),
  HOST: v.optional(
    v.pipe(
      v.string(),
      v.check((text) => isIP(text) !== 0 || /^[\w.-]+$/.test(text), 'must be an IP address or a host name'),
    ),
    '127.0.0.1',
  ),
  OPEN_METEO_URL: v.optional(OriginSchema),
  OPEN_METEO_API_KEY: v.optional(v.string()),
  OPEN_METEO_FREE_QUOTA: v.optional(
    v.pipe(
      v.picklist([...SWITCH.keys()], 'must be true or false'),
      v.transform((text) => SWITCH.get(text)),
    ),
  ),
  MET_NORWAY_URL: v.optional(OriginSchema, 'https://api.met.no'),
  NWS_URL: v.optional(OriginSchema, 'https://api.weather.gov'),
  ECCC_URL: v.optional(OriginSchema, 'https://api.weather.gc.ca'),
  METAR_URL: v.optional(OriginSchema, 'https://aviationweather.gov'),
  GFS_URL: v.optional(OriginSchema, 'https://noaa-gfs-bdp-pds.s3.amazonaws.com'),
  CONTACT: v.optional(
    v.pipe(v.string(), v.regex(/^[ -~]+[.@][ -~]+$/, 'must be an email address or a website, in ASCII')),
  ),
  REDIS_URL: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (text) => /^rediss?:\/\/./.test(text) && URL.canParse(text),
        'must be a redis:// or rediss:// URL',
      ),
    ),
  ),
  // Enough for a crowd behind one address. It is the daily limit that protects the quota.
  RATE_LIMIT_PER_MINUTE: v.optional(wholeNumber(1_000_000_000), '1000'),
  RATE_LIMIT_PER_DAY: v.optional(wholeNumber(1_000_000_000)),
  RATE_LIMIT_SECRET: v.optional(v.pipe(v.string(), v.minLength(32, 'must be at least 32 random characters'))),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.check(
        (text) => SWITCH.has(text) || text.split(',').every(isAddressOrRange),
        'must be true, false, or IP addresses and CIDR ranges separated by commas',
      ),
      v.transform((text) => SWITCH.get(text) ?? text),
    ),
    'false',
  ),
});

export type Config = v.InferOutput<typeof ConfigSchema>;

/** By default a fifth of Open-Meteo's free quota. Whoever lifts the limit per minute wants no limit at all. */
export function dailyLimitOf({ RATE_LIMIT_PER_DAY, RATE_LIMIT_PER_MINUTE }: Config): number {
  return RATE_LIMIT_PER_DAY ?? (RATE_LIMIT_PER_MINUTE === 0 ? 0 : 2000);
}

/** An empty setting counts as unset. The error names each bad setting but not its value, which may be secret. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = v.safeParse(ConfigSchema, Object.fromEntries(given), { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new SettingError(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'));
}
