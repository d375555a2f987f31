import type { Slot } from '@windchill/core/forecast/hours';
import { HOUR_MS, type LocalTime, wallClock } from '@windchill/core/forecast/local-time';
import type { Coordinates } from '@windchill/core/places/place';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Geometry } from './geometry';
import { Label, useLabelWidth } from './label';
import type { ChartRows } from './size';
import { chartText } from '../../i18n/catalogues/chart';
import { weatherText } from '../../i18n/catalogues/weather';
import { useFormat, useText } from '../../ui/preferences';
import { HourSkyIcon } from '../sky-icon';

const STEPS_HOURS = [1, 2, 3, 4, 6, 8];
const ICON_SIZE = 21;
const WIDTH = 80;

interface ColumnsProps {
  geometry: Geometry;
  rows: ChartRows;
  slots: readonly Slot[];
  place: Coordinates;
  now: LocalTime;
}

/** Every few hours: the sky and the number above the plot, and the time below it. */
export function Columns({ geometry: { x, height }, rows, slots, place, now }: ColumnsProps): ReactNode {
  const format = useFormat();
  const text = useText(chartText);
  const { air } = useText(weatherText);
  const widthOf = useLabelWidth();

  function timeOf(at: LocalTime): string {
    if (now.ms >= at.ms && now.ms < at.ms + HOUR_MS) return text.now;
    const wall = wallClock(at);
    return wall.getUTCMinutes() === 0 ? format.hourOfDay(wall.getUTCHours()) : format.time(at);
  }
  const room = 1.15 * Math.max(widthOf('−00°'), ...slots.slice(1).map(({ at }) => widthOf(timeOf(at))));
  const step = STEPS_HOURS.find((hours) => x(hours) >= room) ?? 12;

  return slots.map(({ at, hour }, index) => {
    if (index % step > 0) return null;
    const column = { left: x(index) - WIDTH / 2, width: WIDTH };
    return (
      <Fragment key={at.ms}>
        {hour && (
          <View
            style={{ position: 'absolute', left: x(index) - ICON_SIZE / 2, top: -rows.numbers - rows.icons }}
          >
            <HourSkyIcon hour={hour} place={place} size={ICON_SIZE} />
          </View>
        )}
        <Label {...column} top={-rows.numbers} size="secondary" weight="semibold" tone="text">
          {hour ? format.temp(hour.valueC) : '?'}
        </Label>
        {hour && hour.kind !== 'windChill' && (
          <Label {...column} top={17 - rows.numbers}>
            {air.toLowerCase()}
          </Label>
        )}
        <Label {...column} top={height + rows.bars + 5} size="fine">
          {timeOf(at)}
        </Label>
      </Fragment>
    );
  });
}
