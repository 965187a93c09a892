import { createRange } from './arrays';

export interface Cell {
  column: number;
  row: number;
}

export const DIRECTIONS = ['up', 'down', 'left', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const DIRECTION_OFFSETS: Record<Direction, Cell> = {
  up: { column: 0, row: -1 },
  down: { column: 0, row: 1 },
  left: { column: -1, row: 0 },
  right: { column: 1, row: 0 },
};

/** Lists a grid's cells in row-major order. */
export function listCells(columnCount: number, rowCount: number): Cell[] {
  return createRange(rowCount).flatMap(row =>
    createRange(columnCount).map(column => ({ column, row })),
  );
}

export function isSameCell(first: Cell, second: Cell): boolean {
  return first.column === second.column && first.row === second.row;
}

export function includesCell(cells: readonly Cell[], cell: Cell): boolean {
  return cells.some(candidate => isSameCell(candidate, cell));
}

export function getAdjacentCell(cell: Cell, direction: Direction): Cell {
  const offset = DIRECTION_OFFSETS[direction];
  return { column: cell.column + offset.column, row: cell.row + offset.row };
}

/** Chebyshev distance: a diagonal neighbor is at distance 1. */
export function getCellDistance(first: Cell, second: Cell): number {
  return Math.max(Math.abs(first.column - second.column), Math.abs(first.row - second.row));
}

export function isHorizontal(direction: Direction): boolean {
  return direction === 'left' || direction === 'right';
}
