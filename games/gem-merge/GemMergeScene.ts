import type Phaser from 'phaser';

import {
  type Cell,
  type Direction,
  DIRECTION_OFFSETS,
  includesCell,
  isSameCell,
} from '../shared/rules/grid';
import { addDirectionInput } from '../shared/scene/directionInput';
import { emitShards, scaleInObject, showPoints } from '../shared/scene/effects';
import { addLabel, type Label } from '../shared/scene/labels';
import { RoundScene } from '../shared/scene/RoundScene';
import { addBoard, addGem, addProgressPanel, getCellCenter, getGemCut, WORLD_SIZE } from './art';
import {
  createBoard,
  type Gem,
  getHighestTier,
  hasLegalMove,
  slideBoard,
  type SlideResult,
  spawnGem,
} from './rules';

const SLIDE_DURATION_MS = 110;
const BLOCKED_SLIDE_DISTANCE = 5;

export class GemMergeScene extends RoundScene {
  protected readonly worldSize = WORLD_SIZE;
  private board = createBoard(Math.random);
  private score = 0;
  private highestTier = getHighestTier(this.board);
  private isSliding = false;
  /** A swipe made during a slide, which is played when that slide ends. */
  private queuedDirection: Direction | null = null;
  private gemViews = new Map<Gem, Phaser.GameObjects.Container>();
  private progressPanel!: Phaser.GameObjects.Container;
  private promptLabel!: Label;

  protected createRound(): void {
    addBoard(this);
    this.progressPanel = addProgressPanel(this, this.highestTier);
    this.promptLabel = addLabel(this, 'Swipe in any direction', {
      x: WORLD_SIZE.width / 2,
      y: 449,
      fontSize: 15,
    });
    this.renderGems();
    addDirectionInput(this, {
      isContinuous: false,
      onDirection: direction => this.startSlide(direction),
    });
  }

  private startSlide(direction: Direction): void {
    if (this.isSliding) {
      this.queuedDirection = direction;
      return;
    }
    this.queuedDirection = null;
    const result = slideBoard(this.board, direction);
    if (result.moves.length === 0) {
      this.showBlockedSlide(direction);
      return;
    }
    this.isSliding = true;
    this.promptLabel.setVisible(false);
    if (result.points > 0) {
      this.score += result.points;
      this.reportScore(this.score);
      showPoints(this, { x: WORLD_SIZE.width / 2, y: 28 }, result.points);
    }
    for (const [gem, view] of this.gemViews) {
      const move = result.moves.find(({ source }) => isSameCell(source, gem));
      if (move) {
        this.moveView(view, move.destination);
      }
    }
    this.time.delayedCall(SLIDE_DURATION_MS, () => this.finishSlide(result));
  }

  private showBlockedSlide(direction: Direction): void {
    const { column, row } = DIRECTION_OFFSETS[direction];
    for (const [gem, view] of this.gemViews) {
      const { x, y } = getCellCenter(gem);
      view.setPosition(x + column * BLOCKED_SLIDE_DISTANCE, y + row * BLOCKED_SLIDE_DISTANCE);
      this.moveView(view, gem);
    }
  }

  private moveView(view: Phaser.GameObjects.Container, destination: Cell): void {
    this.tweens.add({
      targets: view,
      ...getCellCenter(destination),
      duration: SLIDE_DURATION_MS,
      ease: 'Quad.easeOut',
    });
  }

  private finishSlide(result: SlideResult): void {
    this.isSliding = false;
    this.board = spawnGem(result.board, Math.random);
    this.renderGems();
    for (const [gem, view] of this.gemViews) {
      if (includesCell(result.mergedGems, gem)) {
        scaleInObject(view, 1.35);
        this.showMerge(gem);
      } else if (!includesCell(result.board, gem)) {
        scaleInObject(view);
      }
    }
    if (!hasLegalMove(this.board)) {
      this.promptLabel.setText('No moves left').setVisible(true);
      this.endRound();
    } else if (this.queuedDirection) {
      this.startSlide(this.queuedDirection);
    }
  }

  private showMerge(gem: Gem): void {
    const isNewTier = gem.tier > this.highestTier;
    emitShards(this, getCellCenter(gem), getGemCut(gem.tier).hue, isNewTier ? 28 : 8);
    if (isNewTier) {
      this.highestTier = gem.tier;
      this.progressPanel.destroy();
      this.progressPanel = addProgressPanel(this, gem.tier);
    }
  }

  private renderGems(): void {
    this.gemViews.forEach(view => view.destroy());
    this.gemViews = new Map(this.board.map(gem => [gem, addGem(this, gem)]));
  }
}
