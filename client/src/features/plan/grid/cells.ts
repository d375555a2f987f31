import { DAY_MIN, wallMinutes } from '@windchill/core/plan/daily-span';
import type { PlanDay } from '@windchill/core/plan/plan';
import type { PlanSlot } from '@windchill/core/plan/plan-slots';

export const COLUMNS = 24;

export interface Cell {
  slot: PlanSlot;
  date: string;
  row: number;
  /** In columns, one for each hour of the clock. */
  left: number;
  width: number;
}

/** An hour that the clocks repeat shares its column, and one that they skip leaves it empty. */
export function cellsOf(days: readonly PlanDay[]): Cell[] {
  return days.flatMap(({ date, slots }, row) => {
    const columns = slots.map(({ at }) => Math.floor((wallMinutes(at) % DAY_MIN) / 60));
    return slots.map((slot, index) => {
      const column = columns[index] ?? 0;
      const first = columns.indexOf(column);
      const width = first === columns.lastIndexOf(column) ? 1 : 0.5;
      return { slot, date, row, left: index === first ? column : column + width, width };
    });
  });
}

/** The cell of a row that lies nearest to a position in columns. */
export function cellNear(cells: readonly Cell[], row: number, position: number): Cell | undefined {
  const apart = ({ left, width }: Cell): number => Math.abs(left + width / 2 - position) - width / 2;
  return cells.filter((cell) => cell.row === row).sort((a, b) => apart(a) - apart(b))[0];
}

export const MOVES = ['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown', 'Home', 'End'] as const;
export type Move = (typeof MOVES)[number];

/** Left and right go by the hour, up and down by the day. */
export function cellAfter(cells: readonly Cell[], from: Cell, move: Move): Cell | undefined {
  const index = cells.indexOf(from);
  const middle = from.left + from.width / 2;
  return {
    ArrowLeft: cells[index - 1],
    ArrowRight: cells[index + 1],
    ArrowUp: cellNear(cells, from.row - 1, middle),
    ArrowDown: cellNear(cells, from.row + 1, middle),
    Home: cellNear(cells, from.row, 0),
    End: cellNear(cells, from.row, COLUMNS),
  }[move];
}
