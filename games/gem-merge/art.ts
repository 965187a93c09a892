import type Phaser from 'phaser';

import { palette } from '../../src/theme/tokens';
import { DARK_VIOLET, type Hue, hues, WHITE } from '../shared/art/hues';
import { drawGem, drawGlow } from '../shared/art/shapes';
import { createRange, getCyclicItem } from '../shared/rules/arrays';
import type { Point, Size } from '../shared/rules/geometry';
import type { Cell } from '../shared/rules/grid';
import { addSparkles } from '../shared/scene/effects';
import { addLabel } from '../shared/scene/labels';
import { BOARD_CELLS, BOARD_SIZE, type Gem, getGemValue } from './rules';

export const WORLD_SIZE: Size = { width: 360, height: 470 };

const CELL_SIZE = 74;
const CELL_GAP = 8;
const BOARD = { x: 12, y: 92, width: BOARD_SIZE * (CELL_SIZE + CELL_GAP) + CELL_GAP };
const MIN_GLOWING_TIER = 6;

/** One cut per tier, from 2 to 2048. Higher tiers reuse them. */
const GEM_CUTS = [
  { hue: hues.green, sideCount: 4 },
  { hue: hues.blue, sideCount: 5 },
  { hue: hues.pink, sideCount: 6 },
  { hue: hues.amber, sideCount: 8 },
  { hue: hues.violet, sideCount: 6 },
  { hue: hues.coral, sideCount: 7 },
  { hue: hues.silver, sideCount: 8 },
  { hue: hues.green, sideCount: 9 },
  { hue: hues.blue, sideCount: 10 },
  { hue: hues.pink, sideCount: 11 },
  { hue: hues.amber, sideCount: 12 },
];

export function getGemCut(tier: number): { hue: Hue; sideCount: number } {
  return getCyclicItem(GEM_CUTS, tier - 1);
}

export function getCellCenter({ column, row }: Cell): Point {
  const getOffset = (index: number): number => (index + 1) * (CELL_SIZE + CELL_GAP) - CELL_SIZE / 2;
  return { x: BOARD.x + getOffset(column), y: BOARD.y + getOffset(row) };
}

export function addBoard(scene: Phaser.Scene): void {
  addSparkles(scene, [
    { x: 268, y: -56 },
    { x: 122, y: -42 },
    { x: 30, y: 486 },
    { x: 326, y: 512 },
  ]);
  const graphics = scene.add.graphics();
  graphics.fillStyle(WHITE, 0.1).fillRoundedRect(BOARD.x, BOARD.y, BOARD.width, BOARD.width, 25);
  graphics.fillStyle(DARK_VIOLET, 0.6);
  for (const { x, y } of BOARD_CELLS.map(getCellCenter)) {
    graphics.fillRoundedRect(x - CELL_SIZE / 2, y - CELL_SIZE / 2, CELL_SIZE, CELL_SIZE, 18);
  }
}

export function addGem(scene: Phaser.Scene, gem: Gem): Phaser.GameObjects.Container {
  const cut = getGemCut(gem.tier);
  const graphics = scene.add.graphics();
  if (gem.tier >= MIN_GLOWING_TIER) {
    drawGlow(graphics, 52, cut.hue.light);
  }
  drawGem(graphics, { ...cut, radius: Math.min(29 + gem.tier * 0.6, 35) });
  const text = String(getGemValue(gem.tier));
  const fontSize = Math.min(18, 56 / text.length);
  const label = addLabel(scene, text, { x: 0, y: 0, fontSize, color: palette.surface });
  const { x, y } = getCellCenter(gem);
  return scene.add.container(x, y, [graphics, label]);
}

/** Adds the panel above the board: the gems made so far and the next one to make. */
export function addProgressPanel(
  scene: Phaser.Scene,
  highestTier: number,
): Phaser.GameObjects.Container {
  const background = scene.add
    .graphics()
    .fillStyle(DARK_VIOLET, 0.5)
    .fillRoundedRect(0, 0, BOARD.width, 72, 20);
  const caption = addLabel(scene, 'Next goal', { x: 16, y: 20, fontSize: 14 }).setOrigin(0, 0.5);
  const nextValue = String(getGemValue(highestTier + 1));
  const goal = addLabel(scene, nextValue, {
    x: BOARD.width - 16,
    y: 20,
    fontSize: 16,
    color: palette.xp,
  }).setOrigin(1, 0.5);
  const gems = createRange(GEM_CUTS.length).map(index => {
    const graphics = scene.add.graphics({ x: 26 + index * 28.4, y: 49 });
    const style = { ...getGemCut(index + 1), radius: 11.5 };
    return index < highestTier
      ? drawGem(graphics, style)
      : drawGem(graphics, { ...style, hue: hues.silver }).setAlpha(0.12);
  });
  return scene.add.container(BOARD.x, 8, [background, caption, goal, ...gems]);
}
