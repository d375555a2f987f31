import { CATEGORIES } from '@windchill/core/exposure/exposure';
import { isPast, type ShownLimit } from '@windchill/core/plan/limit';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Cell } from './cells';
import { type Box, boxOf, caret, cross, outline, paintOf, stopSign, underline } from './shapes';
import { useColors, useScheme } from '../../../ui/preferences';

interface PictureProps {
  cells: readonly Cell[];
  limit: ShownLimit | null;
  width: number;
  height: number;
}

/** One path for each look: a component for each of 240 cells would be too slow to open. */
export function Picture({ cells, limit, width, height }: PictureProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const draw = (
    shape: (box: Box) => string,
    wanted: (slot: Cell['slot'], index: number) => unknown,
  ): string =>
    cells.reduce(
      (path, cell, index) => (wanted(cell.slot, index) ? path + shape(boxOf(cell, width)) : path),
      '',
    );
  const marked = cells.map(({ slot: { hour } }) => limit !== null && hour !== null && isPast(limit, hour));
  const continues = (index: number): unknown =>
    marked[index - 1] && cells[index - 1]?.row === cells[index]?.row;
  const layers = [
    ...[null, ...CATEGORIES].map((category) => ({
      name: category ?? 'none',
      d: draw(outline, ({ hour }) => hour?.category === category),
      ...paintOf(category, scheme),
    })),
    { name: 'unknown', d: draw(cross, ({ hour }) => !hour), fill: 'none', stroke: colors.muted },
    {
      name: 'past',
      d:
        draw(stopSign, (_, index) => marked[index] && !continues(index)) +
        draw(underline, (_, index) => marked[index] && continues(index)),
      fill: colors.text,
    },
    { name: 'now', d: draw(caret, (_, index) => index === 0), fill: colors.text },
  ];
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      {layers.map(
        ({ name, ...path }) =>
          path.d !== '' && <Path key={name} testID={`grid-${name}`} strokeLinejoin="round" {...path} />,
      )}
    </Svg>
  );
}
