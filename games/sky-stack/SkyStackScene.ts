import Phaser from 'phaser';

import { hues } from '../shared/art/hues';
import type { Graphics } from '../shared/art/shapes';
import type { Point } from '../shared/rules/geometry';
import { emitShards, fadeOutObject, showBanner, showPoints } from '../shared/scene/effects';
import { addLabel, type Label } from '../shared/scene/labels';
import { RoundScene } from '../shared/scene/RoundScene';
import {
  drawBlock,
  drawBlockOutline,
  FLOOR_HEIGHT,
  getBlockPosition,
  getFloorHue,
  WORLD_SIZE,
} from './art';
import {
  type Block,
  createTower,
  dropBlock,
  getSlideOffset,
  getSlidingBlock,
  type Tower,
} from './rules';
import { Sky } from './Sky';

/** Where the view keeps the center of the top block. */
const TOWER_TOP: Point = { x: WORLD_SIZE.width / 2, y: 250 };
const VISIBLE_FLOOR_COUNT = 22;

export class SkyStackScene extends RoundScene {
  protected readonly worldSize = WORLD_SIZE;
  private tower = createTower();
  private slideSeconds = 0;
  private readonly floorViews: Graphics[] = [];
  /** Null after a miss. */
  private slidingView: Graphics | null = null;
  private towerView!: Phaser.GameObjects.Container;
  private sky!: Sky;
  private statusLabel!: Label;

  protected createRound(): void {
    this.sky = new Sky(this);
    this.towerView = this.add.container(TOWER_TOP.x, TOWER_TOP.y);
    for (let floorIndex = 1 - VISIBLE_FLOOR_COUNT; floorIndex <= 0; floorIndex += 1) {
      this.floorViews.push(this.addBlockView(this.tower.topBlock, floorIndex));
    }
    this.statusLabel = addLabel(this, 'Tap to drop', { x: TOWER_TOP.x, y: 24, fontSize: 17 });
    this.startSlide();
    this.input.on(Phaser.Input.Events.POINTER_DOWN, () => this.handleDrop());
    this.input.keyboard?.on('keydown-SPACE', () => this.handleDrop());
  }

  protected override updateRound(deltaSeconds: number): void {
    this.slideSeconds += deltaSeconds;
    this.slidingView?.copyPosition(
      getBlockPosition(this.getCurrentBlock(), this.tower.floorCount + 1),
    );
    this.sky.moveClouds(deltaSeconds);
  }

  private getCurrentBlock(): Block {
    return getSlidingBlock(this.tower, getSlideOffset(this.tower, this.slideSeconds));
  }

  private startSlide(): void {
    this.slideSeconds = 0;
    this.slidingView = this.addBlockView(this.getCurrentBlock(), this.tower.floorCount + 1);
  }

  private handleDrop(): void {
    if (!this.slidingView) {
      return;
    }
    this.slidingView.destroy();
    this.slidingView = null;
    const offset = getSlideOffset(this.tower, this.slideSeconds);
    const result = dropBlock(this.tower, offset);
    const floorIndex = this.tower.floorCount + 1;
    const points = result.tower.score - this.tower.score;
    if (result.outcome === 'missed') {
      this.showOverhang(result.overhang, floorIndex, offset);
      this.endRound();
      return;
    }
    this.setTower(result.tower);
    if (result.outcome === 'perfect') {
      this.showPerfectDrop(points);
    } else {
      this.showOverhang(result.overhang, floorIndex, offset);
    }
    this.startSlide();
  }

  private setTower(tower: Tower): void {
    this.tower = tower;
    this.reportScore(tower.score);
    this.statusLabel.setText(`Floor ${tower.floorCount}`);
    this.sky.setFloorCount(tower.floorCount);
    const view = this.addBlockView(tower.topBlock, tower.floorCount);
    this.floorViews.push(view);
    this.floorViews.shift()?.destroy();
    this.tweens.killTweensOf(this.towerView);
    this.tweens.add({
      targets: this.towerView,
      x: TOWER_TOP.x - view.x,
      y: TOWER_TOP.y - view.y,
      duration: 350,
      ease: 'Sine.easeOut',
    });
  }

  private showOverhang(overhang: Block, floorIndex: number, offset: number): void {
    const view = this.addBlockView(overhang, floorIndex);
    const isBehindTower = offset < 0;
    if (isBehindTower) {
      this.towerView.sendToBack(view);
    }
    fadeOutObject(view, { y: view.y + 280, duration: 750, ease: 'Quad.easeIn' });
  }

  private showPerfectDrop(points: number): void {
    const { topBlock, floorCount, perfectStreak } = this.tower;
    const outline = drawBlockOutline(
      this.add.graphics(getBlockPosition(topBlock, floorCount)),
      topBlock,
    );
    this.towerView.add(outline);
    fadeOutObject(outline, { scale: 1.5, duration: 500, ease: 'Quad.easeOut' });
    const { x, y } = TOWER_TOP;
    emitShards(this, { x, y: y - FLOOR_HEIGHT }, hues.silver, 18);
    showPoints(this, { x, y: y - 100 }, points);
    showBanner(this, { x, y: 72 }, perfectStreak > 1 ? `Perfect ×${perfectStreak}` : 'Perfect!');
  }

  private addBlockView(block: Block, floorIndex: number): Graphics {
    const view = this.add.graphics(getBlockPosition(block, floorIndex));
    this.towerView.add(view);
    return drawBlock(view, block, getFloorHue(floorIndex));
  }
}
