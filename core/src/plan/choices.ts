import * as v from 'valibot';

import { DAY_MIN } from './daily-span';
import { SPEED } from '../input/quantity';

export const MAX_ROUTINES = 12;

export const MEASURES = ['windChill', 'air'] as const;

function whole(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** `valueC` is unrounded, so that a limit typed in °F shows as that number in °F. */
const LimitSchema = v.object({ measure: v.picklist(MEASURES), valueC: v.pipe(v.number(), v.finite()) });

/** Minutes after midnight on the place's clock. An end past 1440 lies in the next day. */
const DailySpanSchema = v.object({ startMin: whole(0, DAY_MIN - 1), endMin: whole(0, 2 * DAY_MIN) });

function lastsUpToADay({ startMin, endMin }: DailySpan): boolean {
  return startMin <= endMin && endMin <= startMin + DAY_MIN;
}

const NotifySchema = v.object({
  /** `trouble`: only when past the routine's limit, or in a hazard. */
  when: v.picklist(['always', 'trouble']),
  /** The evening before, or this many minutes before the start. */
  ahead: v.union([v.literal('evening'), whole(0, DAY_MIN)]),
});

/** A named time that repeats. It starts on its weekdays (0 is Sunday), and is one moment if it ends as it starts. */
const RoutineSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    weekdays: v.array(whole(0, 6)),
    ...DailySpanSchema.entries,
    /** Without one it goes by the person's limit. */
    limit: v.optional(LimitSchema),
    /** A saved place. Without one, or once that is deleted, it follows the viewed place. */
    placeId: v.optional(v.string()),
    /** Added to the wind, as a headwind. The most that can be typed in another unit is a little over the limit. */
    ownSpeedKmh: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(SPEED.max + 1))),
    /** Without it there are no notifications. */
    notify: v.optional(NotifySchema),
  }),
  v.check((routine) => lastsUpToADay(routine)),
);

export const ALLOWED_HOURS = ['span', 'daylight', 'any'] as const;

const searchEntries = {
  aheadHours: whole(1, 240),
  allowed: v.picklist(ALLOWED_HOURS),
  ...DailySpanSchema.entries,
};

const WindowSearchSchema = v.union([
  v.object({ lengthMin: v.pipe(whole(30, DAY_MIN), v.multipleOf(15)), ...searchEntries }),
  // Version 1.0 stored whole hours.
  v.pipe(
    v.object({ lengthHours: whole(1, 24), ...searchEntries }),
    v.transform(({ lengthHours, ...search }) => ({ lengthMin: lengthHours * 60, ...search })),
  ),
]);

export const PlanChoicesSchema = v.object({
  limit: v.nullable(LimitSchema),
  routines: v.array(RoutineSchema),
  windowSearch: WindowSearchSchema,
});

export type PlanChoices = v.InferOutput<typeof PlanChoicesSchema>;
export type Limit = v.InferOutput<typeof LimitSchema>;
export type DailySpan = v.InferOutput<typeof DailySpanSchema>;
export type Routine = v.InferOutput<typeof RoutineSchema>;
export type WindowSearch = v.InferOutput<typeof WindowSearchSchema>;

/** The search until the person changes it. */
export const MILDEST_HOUR: WindowSearch = {
  lengthMin: 60,
  aheadHours: 24,
  allowed: 'span',
  startMin: 6 * 60,
  endMin: 21 * 60,
};
