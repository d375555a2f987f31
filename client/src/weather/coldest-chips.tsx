import type { Coldest } from '@windchill/core/exposure/exposure';
import type { Hour } from '@windchill/core/forecast/hours';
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
  /** Every hour is known. Only then can it be said that no wind chill is expected. */
  complete: boolean;
}

/** The coldest wind chill, and beside it any calm hour that is worse. */
export function ColdestChips({ coldest: { windChill, calm }, now, complete }: ColdestChipsProps): ReactNode {
  const format = useFormat();
  const text = useText(placeText);
  const { risk } = useText(weatherText);

  function chip(hour: Hour, phrase: (time: string, temp: string) => string): ReactNode {
    const time = hour.at.ms <= now.ms ? text.now : format.moment(hour.at, now);
    const riskName = hour.category && risk[hour.category];
    return (
      <Statement
        says={format.aloud(phrase(time, format.temp(hour.valueC)), riskName)}
        style={{ maxWidth: '100%' }}
      >
        <Chip
          category={hour.category}
          label={dotted(phrase(time, format.temp(hour.valueC)), hour === calm && riskName)}
        />
      </Statement>
    );
  }

  return (
    <>
      {windChill
        ? chip(windChill, text.coldest)
        : complete && <Chip category={null} label={text.noWindChill} />}
      {calm && chip(calm, text.calmAt)}
    </>
  );
}
