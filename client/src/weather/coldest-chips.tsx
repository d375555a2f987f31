import { type Coldest, type Exposure, worstOf } from '@windchill/core/exposure/exposure';
import type { Hour, Slot } from '@windchill/core/forecast/hours';
import type { LocalTime } from '@windchill/core/forecast/local-time';
import type { ReactNode } from 'react';

import { Chip } from './pill';
import { placeText } from '../i18n/catalogues/place';
import { weatherText } from '../i18n/catalogues/weather';
import { dotted } from '../i18n/format/format';
import { useFormat, useText } from '../ui/preferences';
import { Statement } from '../ui/statement';

interface ColdestChipsProps {
  coldest: Coldest<Hour>;
  now: LocalTime;
  slots: readonly Slot[];
}

/** The coldest wind chill, and beside it any calm hour or newer estimate that is worse. */
export function ColdestChips({ coldest: { windChill, calm }, now, slots }: ColdestChipsProps): ReactNode {
  const format = useFormat();
  const text = useText(placeText);
  const { risk } = useText(weatherText);

  const timeOf = ({ at }: Hour): string => (at.ms <= now.ms ? text.now : format.moment(at, now));
  // Only with every hour known can it be said that no wind chill is expected.
  const complete = slots.every(({ hour }) => hour);
  const estimate = worstOf(slots.flatMap(({ hour }) => hour?.colderEstimate ?? []));

  function chip(exposure: Exposure, when: string, phrase: (when: string, temp: string) => string): ReactNode {
    const { category, valueC } = exposure;
    const words = phrase(when, format.temp(valueC));
    const riskName = category && risk[category];
    return (
      <Statement says={format.aloud(words, riskName)} style={{ maxWidth: '100%' }}>
        <Chip category={category} label={dotted(words, exposure === calm && riskName)} />
      </Statement>
    );
  }

  return (
    <>
      {windChill
        ? chip(windChill, timeOf(windChill), text.coldest)
        : complete && !estimate && <Chip category={null} label={text.noWindChill} />}
      {calm && chip(calm, timeOf(calm), text.calmAt)}
      {estimate && chip(estimate, format.day(estimate.date, now), text.newerEstimate)}
    </>
  );
}
