import Phaser from 'phaser';

import { hues } from '../shared/art/hues';
import type { Graphics } from '../shared/art/shapes';
import type { Direction } from '../shared/rules/grid';
import { addDirectionInput } from '../shared/scene/directionInput';
import {
  depths,
  emitShards,
  pulseObject,
  scaleInObject,
  showPoints,
} from '../shared/scene/effects';
import { addLabel, type Label } from '../shared/scene/labels';
import { RoundScene } from '../shared/scene/RoundScene';
import {
  drawBonus,
  drawCollectible,
  drawField,
  drawLevelProgress,
  drawSpike,
  drawSnake,
  FIELD,
  getCellCenter,
  WORLD_SIZE,
} from './art';
import { advanceMovement, createMovement, requestTurn } from './movement';
import { createSnakeState, getLevel, type SnakeState } from './rules';

/** Above the field, where it hides nothing that the player steers by. */
const POINTS_POSITION = { x: WORLD_SIZE.width / 2, y: 18 };

export class NeonSnakeScene extends RoundScene {
  protected readonly worldSize = WORLD_SIZE;
  private movement = createMovement(createSnakeState(), Math.random);
  private isWaitingForSwipe = true;
  private snakeView!: Graphics;
  private gemView!: Graphics;
  private bonusView!: Graphics;
  private levelProgressView!: Graphics;
  private levelLabel!: Label;
  private promptLabel!: Label;

  protected createRound(): void {
    drawField(this.add.graphics());
    this.gemView = drawCollectible(this.add.graphics(), hues.pink);
    pulseObject(this.gemView, 1.18, 500);
    this.bonusView = this.add.graphics();
    this.snakeView = this.add.graphics().setDepth(depths.aboveEffects);
    this.levelProgressView = this.add.graphics();
    this.levelLabel = addLabel(this, '', { x: FIELD.x + 4, y: 12, fontSize: 16 }).setOrigin(0, 0.5);
    this.promptLabel = addLabel(this, 'Swipe to move', {
      x: WORLD_SIZE.width / 2,
      y: 136,
      fontSize: 18,
    }).setDepth(depths.aboveEffects);
    this.renderField();
    this.renderSnake();
    addDirectionInput(this, {
      isContinuous: true,
      onDirection: direction => this.handleSwipe(direction),
    });
    // The player cannot steer while pressing Resume, so movement waits for the next swipe.
    this.events.on(Phaser.Scenes.Events.RESUME, () => this.setWaitingForSwipe(true));
  }

  protected override updateRound(deltaSeconds: number): void {
    const previousState = this.movement.state;
    if (this.isWaitingForSwipe || previousState.hasCrashed) {
      return;
    }
    this.movement = advanceMovement(this.movement, deltaSeconds, Math.random);
    this.renderSnake();
    if (this.movement.state !== previousState) {
      this.renderField();
      this.handleStep(previousState, this.movement.state);
    }
  }

  private setWaitingForSwipe(isWaiting: boolean): void {
    this.isWaitingForSwipe = isWaiting;
    this.promptLabel.setVisible(isWaiting);
  }

  private handleSwipe(direction: Direction): void {
    this.setWaitingForSwipe(false);
    this.movement = requestTurn(this.movement, direction, Math.random);
  }

  private handleStep(previousState: SnakeState, state: SnakeState): void {
    const headPosition = getCellCenter(state.head);
    if (state.score > previousState.score) {
      this.reportScore(state.score);
      emitShards(
        this,
        headPosition,
        state.gemCount > previousState.gemCount ? hues.pink : hues.amber,
      );
      showPoints(this, POINTS_POSITION, state.score - previousState.score);
    }
    for (const spike of state.spikes.slice(previousState.spikes.length)) {
      scaleInObject(drawSpike(this.add.graphics(getCellCenter(spike))));
      emitShards(this, getCellCenter(spike), hues.coral);
      scaleInObject(this.levelLabel, 1.6);
    }
    if (state.hasCrashed) {
      emitShards(this, headPosition, hues.green, 30);
      this.endRound();
    }
  }

  private renderSnake(): void {
    drawSnake(this.snakeView.clear(), this.movement);
  }

  private renderField(): void {
    const { gem, bonus, gemCount } = this.movement.state;
    this.levelLabel.setText(`Level ${getLevel(gemCount)}`);
    drawLevelProgress(this.levelProgressView.clear(), gemCount);
    this.gemView.setVisible(gem !== undefined);
    if (gem) {
      this.gemView.copyPosition(getCellCenter(gem));
    }
    this.bonusView.clear();
    if (bonus) {
      drawBonus(this.bonusView, bonus.remainingSteps).copyPosition(getCellCenter(bonus));
    }
  }
}
