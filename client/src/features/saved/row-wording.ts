import { type Hour, placeTime } from '@windchill/core/forecast/hours';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import type { ShownLimit } from '@windchill/core/plan/limit';

import { commonText } from '../../i18n/catalogues/common';
import { briefText } from '../../i18n/catalogues/plan-brief';
import { savedText } from '../../i18n/catalogues/saved';
import { dotted, type Format, listed } from '../../i18n/format/format';
import { glanceAt } from '../../weather/wording/glance';
import { describeReading } from '../../weather/wording/reading';
import { hourSkyLine } from '../../weather/wording/sky';

interface RowSubject {
  place: Place;
  view: View | undefined;
  /** On the time control's clock. Null for now. */
  chosenAt: LocalTime | null;
  limit: ShownLimit | null;
  /** The last fetch failed. */
  failed: boolean;
}

interface RowWords {
  hour: Hour | null;
  past: boolean;
  /** "Manitoba", with a height that has been set. */
  area: string;
  /** "High risk · NW 34 km/h" and every note, or why there is no number. */
  conditions: string;
  /** "Updated 4 min ago", after the place's own time where its clock differs. */
  age: string;
  stale: boolean;
  spoken: string;
}

function timeThere(view: View, chosenAt: LocalTime | null, format: Format): string | false {
  const at = placeTime(view.forecast, (chosenAt ?? view.now).ms);
  const usualOffsetMin = chosenAt?.offsetMin ?? -new Date(at.ms).getTimezoneOffset();
  const time = chosenAt ? format.weekdayTime(at) : format.time(at);
  return at.offsetMin !== usualOffsetMin && `${time} (${format.offset(at)})`;
}

export function describeRow({ place, view, chosenAt, limit, failed }: RowSubject, format: Format): RowWords {
  const { language } = format;
  const glance = view && glanceAt(view, chosenAt?.ms ?? null, limit, format);
  const hour = glance?.hour ?? null;
  const reading = hour && describeReading(hour, format);
  const past = glance?.past ?? false;

  const waiting = failed ? savedText[language].noForecast : commonText[language].loading;
  const remark = glance ? glance.remark : waiting;
  const wind = hour && hour.kind !== 'tooCalm' && format.wind(hour);
  const area = dotted(
    place.region ?? place.country,
    place.elevationM !== undefined && format.height(place.elevationM),
  );
  const age = dotted(view && timeThere(view, chosenAt, format), glance?.updated);
  return {
    hour,
    past,
    area,
    conditions: dotted(
      dotted(reading?.risk, reading?.reason) || reading?.name,
      wind,
      ...(reading?.notes ?? []),
      remark,
      glance?.colder,
    ),
    age,
    stale: glance?.stale ?? false,
    spoken: listed(
      place.name,
      format.aloud(
        area,
        reading?.spoken,
        reading?.reason,
        past && briefText[language].verdict.past,
        wind,
        hour && hourSkyLine(hour, format),
        remark,
        glance?.colder,
        age,
      ),
    ),
  };
}
