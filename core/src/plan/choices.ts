import * as v from 'valibot';

export const MEASURES = ['windChill', 'air'] as const;

/** `valueC` is unrounded, so that a limit typed in °F shows as that number in °F. */
const LimitSchema = v.object({ measure: v.picklist(MEASURES), valueC: v.number() });

/** Minutes after midnight on the place's clock. An end past 1440 lies in the next day. */
const DailySpanSchema = v.object({ startMin: v.number(), endMin: v.number() });

/** A named time that repeats. It starts on its weekdays (0 is Sunday), and is one moment if it ends as it starts. */
const RoutineSchema = v.object({
  id: v.string(),
  name: v.string(),
  weekdays: v.array(v.number()),
  ...DailySpanSchema.entries,
});

export const ALLOWED_HOURS = ['span', 'daylight', 'any'] as const;

const WindowSearchSchema = v.object({
  lengthHours: v.pipe(v.number(), v.minValue(1)),
  aheadHours: v.number(),
  allowed: v.picklist(ALLOWED_HOURS),
  ...DailySpanSchema.entries,
});

/** They are the person's own, and hold for every place. */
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

/** The search behind Place's card, and the plan's until the person changes it. */
export const MILDEST_HOUR: WindowSearch = {
  lengthHours: 1,
  aheadHours: 24,
  allowed: 'span',
  startMin: 6 * 60,
  endMin: 21 * 60,
};
