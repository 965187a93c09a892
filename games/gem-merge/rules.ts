import { createRange } from '../shared/rules/arrays';
import { clampValue } from '../shared/rules/geometry';
import {
  type Cell,
  type Direction,
  DIRECTIONS,
  includesCell,
  isHorizontal,
  isSameCell,
  listCells,
} from '../shared/rules/grid';
import { pickRandomItem, type RandomSource } from '../shared/rules/random';

export const BOARD_SIZE = 4;
export const BOARD_CELLS = listCells(BOARD_SIZE, BOARD_SIZE);

export interface Gem extends Cell {
  /** Starts at 1 and rises by 1 with each merge. */
  tier: number;
}

export type Board = readonly Gem[];

export interface SlideResult {
  board: Board;
  /** The destination of every gem that changed cell. Empty when the slide is blocked. */
  moves: { source: Cell; destination: Cell }[];
  mergedGems: Gem[];
  points: number;
}

export function getGemValue(tier: number): number {
  return 2 ** tier;
}

export function getHighestTier(board: Board): number {
  return Math.max(1, ...board.map(gem => gem.tier));
}

/** Adds a gem to a free cell. Tier 2 spawns become more likely from the 64 gem on. */
export function spawnGem(board: Board, random: RandomSource): Board {
  const cell = pickRandomItem(
    BOARD_CELLS.filter(candidate => !includesCell(board, candidate)),
    random,
  );
  const tierTwoProbability = clampValue((getHighestTier(board) - 3) * 0.05, 0.1, 0.35);
  return cell ? [...board, { ...cell, tier: random() < tierTwoProbability ? 2 : 1 }] : board;
}

export function createBoard(random: RandomSource): Board {
  return spawnGem(spawnGem([], random), random);
}

/** Returns the cell of a row or column that is `offset` cells from the edge in `direction`. */
function getLineCell(direction: Direction, lineIndex: number, offset: number): Cell {
  const index = direction === 'left' || direction === 'up' ? offset : BOARD_SIZE - 1 - offset;
  return isHorizontal(direction)
    ? { column: index, row: lineIndex }
    : { column: lineIndex, row: index };
}

function listLineGems(board: Board, direction: Direction, lineIndex: number): Gem[] {
  return createRange(BOARD_SIZE).flatMap(offset =>
    board.filter(gem => isSameCell(gem, getLineCell(direction, lineIndex, offset))),
  );
}

export function slideBoard(board: Board, direction: Direction): SlideResult {
  const moves: SlideResult['moves'] = [];
  const mergedGems: Gem[] = [];
  const nextBoard = createRange(BOARD_SIZE).flatMap(lineIndex => {
    const line: Gem[] = [];
    for (const gem of listLineGems(board, direction, lineIndex)) {
      let destination = line[line.length - 1];
      if (destination?.tier === gem.tier && !mergedGems.includes(destination)) {
        destination.tier += 1;
        mergedGems.push(destination);
      } else {
        destination = { ...getLineCell(direction, lineIndex, line.length), tier: gem.tier };
        line.push(destination);
      }
      if (!isSameCell(gem, destination)) {
        moves.push({ source: gem, destination });
      }
    }
    return line;
  });
  const points = mergedGems.reduce((sum, gem) => sum + getGemValue(gem.tier), 0);
  return { board: nextBoard, moves, mergedGems, points };
}

export function hasLegalMove(board: Board): boolean {
  return DIRECTIONS.some(direction => slideBoard(board, direction).moves.length > 0);
}
