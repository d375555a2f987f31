import { fromKmh, type WindUnit } from '@windchill/core/exposure/units';
import { readQuantity, SPEED, type Typed } from '@windchill/core/input/quantity';
import { readDailySpan } from '@windchill/core/input/time-text';
import { checkName } from '@windchill/core/places/place';
import type { DailySpan, Routine } from '@windchill/core/plan/choices';
import { type Template, TEMPLATE_ROUTINES, WORKDAYS } from '@windchill/core/plan/presets';

import { type LimitDraft, limitDraftOf, readLimit } from './limit-draft';
import { planText } from '../../../i18n/catalogues/plan';
import type { Format } from '../../../i18n/format/format';

export interface TypedSpan {
  from: string;
  to: string;
}

export function typedSpan({ startMin, endMin }: DailySpan, { timeOfDay }: Format): TypedSpan {
  return { from: timeOfDay(startMin), to: endMin === startMin ? '' : timeOfDay(endMin) };
}

export interface RoutineDraft extends TypedSpan, Pick<Routine, 'name' | 'weekdays' | 'placeId' | 'notify'> {
  template?: Template;
  ownLimit: boolean;
  limit: LimitDraft;
  speed: Typed<WindUnit>;
  /** Stands until the speed is edited, so that showing it in another unit never rounds it. */
  exactKmh?: number;
}

export function routineDraftOf(routine: Omit<Routine, 'id'>, format: Format): RoutineDraft {
  const { startMin, endMin, limit, ownSpeedKmh, ...kept } = routine;
  const unit = format.windUnit;
  return {
    ...kept,
    ...typedSpan({ startMin, endMin }, format),
    ownLimit: limit !== undefined,
    limit: limitDraftOf(limit, format),
    speed: { text: ownSpeedKmh ? format.number(fromKmh(ownSpeedKmh, unit), 1) : '', unit },
    exactKmh: ownSpeedKmh,
  };
}

/** It leaves out the place and notifications, which a change of template keeps. */
export function newDraft(template: Template | undefined, format: Format): RoutineDraft {
  if (!template)
    return { ...routineDraftOf({ name: '', weekdays: WORKDAYS, startMin: 0, endMin: 0 }, format), from: '' };
  const name = planText[format.language].template[template];
  return { ...routineDraftOf({ ...TEMPLATE_ROUTINES[template], name }, format), template };
}

/** Zero for an empty field, and null for one that cannot be read. */
export function readSpeedKmh({ speed, exactKmh }: RoutineDraft): number | null {
  const read = readQuantity(SPEED, speed);
  if (read.kind === 'value') return exactKmh ?? read.metric;
  return read.kind === 'unfinished' ? 0 : null;
}

/** Null while any field has an error. */
export function readRoutine(id: string, draft: RoutineDraft): Routine | null {
  const { weekdays, placeId, notify } = draft;
  const named = checkName(draft.name);
  const span = readDailySpan(draft.from, draft.to);
  const limit = draft.ownLimit ? readLimit(draft.limit) : undefined;
  const speedKmh = readSpeedKmh(draft);
  if (named.kind !== 'ok' || !span || weekdays.length === 0 || limit === null || speedKmh === null)
    return null;
  return {
    id,
    name: named.name,
    weekdays,
    ...span,
    limit,
    placeId,
    ownSpeedKmh: speedKmh || undefined,
    notify,
  };
}
