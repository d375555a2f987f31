import * as v from 'valibot';

const stamp = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/));

/** What version 1.0.0 of the app demands of `/alerts`, and stores. It is on people's phones, so it never changes. */
export const ReleasedAlertsSchema = v.object({
  covered: v.boolean(),
  checkedAt: stamp,
  alerts: v.array(
    v.object({
      ...v.entriesFromList(['id', 'event', 'issuer', 'text'], v.string()),
      ...v.entriesFromList(['level', 'headline', 'instruction'], v.optional(v.string())),
      ...v.entriesFromList(['issuedAt', 'expiresAt'], stamp),
      ...v.entriesFromList(['startsAt', 'endsAt'], v.optional(stamp)),
      cold: v.boolean(),
      attribution: v.object({ text: v.string(), url: v.pipe(v.string(), v.regex(/^https?:\/\//)) }),
    }),
  ),
});
