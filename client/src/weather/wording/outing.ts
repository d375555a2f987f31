import { shownTemp } from '@windchill/core/exposure/units';
import type { Routine } from '@windchill/core/plan/choices';
import type { ShownLimit } from '@windchill/core/plan/limit';
import type { Outing } from '@windchill/core/plan/outing';

import { describeReading } from './reading';
import { outingText } from '../../i18n/catalogues/outing';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { skyText } from '../../i18n/catalogues/sky';
import { weatherText } from '../../i18n/catalogues/weather';
import { dotted, type Format } from '../../i18n/format/format';

/** What an outing was judged by. A window has no routine. */
interface Terms {
  limit: ShownLimit | null;
  routine?: Routine;
}

/** "Past its limit of −27°" or "11° short of your limit". Empty with no limit and nothing unknown. */
export function verdictLine(
  { deciding, complete, verdict }: Outing,
  { limit, routine }: Terms,
  format: Format,
): string {
  const text = outingText[format.language];
  const { unknown } = briefText[format.language].verdict;
  if (!deciding) return text.noForecast;
  if (verdict === 'unknown') return unknown;
  if (!limit) return '';
  const whose = text.whose[routine?.limit ? 'own' : 'person'];
  if (verdict === 'past') return dotted(text.past(whose, format.temp(limit.valueC)), !complete && unknown);
  // Calm air counts by a number that is never shown, and its air temperature would overstate the margin.
  if (limit.measure === 'windChill' && deciding.kind === 'tooCalm') return text.short(whose);
  const valueC = limit.measure === 'air' ? deciding.tempC : deciding.rankC;
  return text.shortBy(shownTemp(valueC, limit.unit) - shownTemp(limit.valueC, limit.unit), whose);
}

function hazardNames({ hazards }: Outing, { language }: Format): string {
  return dotted(...hazards.map((hazard) => skyText[language].hazard[hazard]));
}

export function headwindLabel(routine: Routine | undefined, format: Format): string {
  return routine?.ownSpeedKmh ? outingText[format.language].headwind(format.speed(routine.ownSpeedKmh)) : '';
}

/** "Wind chill −33° · High risk", with every note and hazard, and the air where the limit goes by that. */
export function outingLine(outing: Outing, { limit, routine }: Terms, format: Format): string {
  const { worst, deciding, hazards } = outing;
  if (!worst || !deciding) return hazardNames(outing, format);
  const otherAir = limit?.measure === 'air' && (worst.kind === 'windChill' || deciding !== worst);
  return dotted(
    describeReading({ ...worst, hazards }, format).line,
    otherAir && outingText[format.language].lowestAir(format.temp(deciding.tempC)),
    headwindLabel(routine, format),
  );
}

/** What its pill leaves out. */
export function outingNotes(outing: Outing, { routine }: Terms, format: Format): string {
  const { worst, hazards } = outing;
  if (!worst) return hazardNames(outing, format);
  return dotted(
    worst.kind === 'tooCalm' && weatherText[format.language].lightWind,
    headwindLabel(routine, format),
    ...describeReading({ ...worst, hazards }, format).notes,
  );
}
