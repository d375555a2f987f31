import * as v from 'valibot';

import { SettingsSchema } from './settings';
import type { UserData } from './user-data';
import { TEMPERATURE } from '../input/quantity';
import { checkName, cleanName, wrapLongitude } from '../places/place';
import { SavedPlaceSchema } from '../places/place-schema';
import { type Limit, PlanChoicesSchema } from '../plan/choices';

const APP = 'wind-chill-weather';
/** Goes up when an older app would misread a file, or drop part of it. */
const VERSION = 1;
export const MAX_BACKUP_BYTES = 1_000_000;
/** The gazetteer's names can be longer than a typed one. */
const MAX_LABEL_LENGTH = 200;

const label = v.pipe(v.string(), v.maxLength(MAX_LABEL_LENGTH), v.transform(cleanName), v.nonEmpty());

function canBeTyped(limit: Limit | null | undefined): boolean {
  return !limit || (limit.valueC >= TEMPERATURE.min && limit.valueC <= TEMPERATURE.max);
}

/** Stricter than storage, which holds only what the app's own forms let through. */
const BackupSchema = v.object({
  places: v.array(
    v.object({
      ...SavedPlaceSchema.entries,
      id: label,
      name: label,
      region: v.optional(label),
      country: v.optional(label),
      lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
    }),
  ),
  routines: v.array(
    v.pipe(
      PlanChoicesSchema.entries.routines.item,
      v.forward(
        v.check(({ name }) => checkName(name).kind === 'ok'),
        ['name'],
      ),
      v.forward(
        v.check(({ weekdays }) => weekdays.length > 0),
        ['weekdays'],
      ),
      v.forward(
        v.check(({ limit }) => canBeTyped(limit)),
        ['limit'],
      ),
      v.transform((routine) => ({
        ...routine,
        name: cleanName(routine.name),
        weekdays: [...new Set(routine.weekdays)],
      })),
    ),
  ),
  limit: v.pipe(
    PlanChoicesSchema.entries.limit,
    v.check((limit) => canBeTyped(limit)),
  ),
  windowSearch: PlanChoicesSchema.entries.windowSearch,
  settings: SettingsSchema,
});

export type Backup = v.InferOutput<typeof BackupSchema>;

export type BackupProblem =
  | { kind: 'empty' | 'foreign' | 'newer' | 'tooLarge' | 'notUtf8' | 'broken' }
  /** `field` is a path such as `places.2.lat`. */
  | { kind: 'badField'; field: string };

export type ParsedBackup = { kind: 'backup'; backup: Backup } | BackupProblem;

/** Without the viewed and recent places: they may be where the person stood, and the file will travel. */
export function writeBackup({ saved, routines, limit, windowSearch, settings }: UserData): string {
  const places = saved.map((place) => ({ ...place, lon: wrapLongitude(place.lon) }));
  const backup: Backup = { places, routines, limit, windowSearch, settings };
  // A bare replacement character is how a wrong encoding shows.
  return `${JSON.stringify({ app: APP, version: VERSION, ...backup }, null, 2).replaceAll('\ufffd', '\\ufffd')}\n`;
}

export function readBackup(text: string): ParsedBackup {
  let file: unknown;
  try {
    // Trimming also drops a byte order mark.
    file = JSON.parse(text.trim());
  } catch {
    if (text.trim() === '') return { kind: 'empty' };
    if (text.includes(APP)) return { kind: 'broken' };
    return { kind: text.replaceAll('\0', '').includes(APP) ? 'notUtf8' : 'foreign' };
  }
  if (!v.is(v.looseObject({ app: v.literal(APP) }), file)) return { kind: 'foreign' };
  if (typeof file.version === 'number' && file.version > VERSION) return { kind: 'newer' };
  if (file.version !== VERSION) return { kind: 'badField', field: 'version' };
  if (text.includes('\ufffd')) return { kind: 'notUtf8' };
  const { success, output, issues } = v.safeParse(BackupSchema, file, { abortEarly: true });
  return success
    ? { kind: 'backup', backup: output }
    : { kind: 'badField', field: v.getDotPath(issues[0]) ?? '' };
}
