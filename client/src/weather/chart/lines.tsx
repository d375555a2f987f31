import { curveMonotoneX } from 'd3-shape';
import type { ReactNode } from 'react';
import { LineChart } from 'react-native-wagmi-charts';

import { type Geometry, runsOf, type Series } from './geometry';
import { useColors } from '../../ui/preferences';

/** The library keeps this much of its height for labels that we draw ourselves. */
const RESERVED = 40;
/** Not enumerable: the library reads it, and also spreads these props onto a DOM element that knows no such one. */
const NO_TRANSITION = Object.defineProperty({}, 'isTransitionEnabled', { value: false });

/** The library draws a missing value as 0°. So each path is transparent, and only its known stretches are inked. */
export function Lines({ geometry }: { geometry: Geometry }): ReactNode {
  const colors = useColors();
  const { air, windChill, min, max, width, height } = geometry;
  const points = (series: Series): { timestamp: number; value: number }[] =>
    series.map((value, index) => ({
      timestamp: index,
      value: value ?? series[index - 1] ?? series[index + 1] ?? min,
    }));
  const lines = [
    { id: 'air', series: air, look: { color: colors.muted, width: 1.5, strokeDasharray: '4 3' } },
    { id: 'windChill', series: windChill, look: { color: colors.accent, width: 3 } },
  ];
  return (
    <LineChart.Provider data={{ air: points(air), windChill: points(windChill) }} yRange={{ min, max }}>
      <LineChart.Group style={{ position: 'absolute', height }}>
        {lines.map(({ id, series, look }) => (
          <LineChart
            key={id}
            id={id}
            width={width}
            height={height + RESERVED}
            yGutter={0}
            shape={curveMonotoneX}
          >
            <LineChart.Path
              color="transparent"
              showInactivePath={false}
              animationDuration={0}
              pathProps={NO_TRANSITION}
            >
              {runsOf(series).map((run) => (
                <LineChart.Highlight
                  key={run.from}
                  testID={`${id}-${run.from}-${run.to}`}
                  {...run}
                  {...look}
                  strokeLinejoin="round"
                />
              ))}
            </LineChart.Path>
          </LineChart>
        ))}
      </LineChart.Group>
    </LineChart.Provider>
  );
}
