import Phaser from 'phaser';

import { hues } from '../shared/art/hues';
import { drawGlow, drawSparkle, type Graphics } from '../shared/art/shapes';
import type { Point } from '../shared/rules/geometry';
import {
  depths,
  emitShards,
  fadeOutObject,
  scaleInObject,
  shakeCamera,
  showBanner,
} from '../shared/scene/effects';
import { addLabel, type Label } from '../shared/scene/labels';
import { RoundScene } from '../shared/scene/RoundScene';
import {
  drawBall,
  drawBrick,
  drawField,
  drawLives,
  drawPaddle,
  drawPowerUp,
  getBrickHue,
  POWER_UP_STYLES,
  WORLD_SIZE,
} from './art';
import type { Brick } from './bricks';
import { FIELD, getBrickBox } from './physics';
import {
  advanceGame,
  type BrickEvent,
  canLaunchBall,
  createBallOnPaddle,
  createBrickState,
  getPaddleBox,
  launchBall,
} from './rules';

const BANNER_POSITION: Point = { x: WORLD_SIZE.width / 2, y: 310 };

export class BrickBurstScene extends RoundScene {
  protected readonly worldSize = WORLD_SIZE;
  private state = createBrickState();
  private readonly brickViews = new Map<Brick, Graphics>();
  /** Everything that is redrawn on each frame. */
  private foreground!: Graphics;
  private levelLabel!: Label;
  private promptLabel!: Label;

  protected createRound(): void {
    drawField(this.add.graphics());
    this.foreground = this.add.graphics().setDepth(depths.aboveEffects);
    this.levelLabel = addLabel(this, '', { x: FIELD.left + 6, y: 12, fontSize: 16 }).setOrigin(
      0,
      0.5,
    );
    this.promptLabel = addLabel(this, 'Drag, then let go to launch', {
      x: WORLD_SIZE.width / 2,
      y: 390,
      fontSize: 16,
    });
    this.renderState();
    this.input.on(Phaser.Input.Events.POINTER_DOWN, this.movePaddle, this);
    this.input.on(Phaser.Input.Events.POINTER_MOVE, this.movePaddle, this);
    this.input.on(Phaser.Input.Events.POINTER_UP, () => {
      this.state = launchBall(this.state);
    });
  }

  protected override updateRound(deltaSeconds: number): void {
    this.state = advanceGame(this.state, deltaSeconds, Math.random);
    this.reportScore(this.state.score);
    this.renderState();
    this.state.events.forEach(event => this.handleEvent(event));
  }

  private movePaddle(pointer: Phaser.Input.Pointer): void {
    this.state = {
      ...this.state,
      paddleX: this.cameras.main.getWorldPoint(pointer.x, pointer.y).x,
    };
  }

  private handleEvent(event: BrickEvent): void {
    switch (event.type) {
      case 'brickDamaged':
      case 'brickDestroyed':
        this.showBrickHit(event.brick);
        break;
      case 'powerUpCollected': {
        const { hue, title } = POWER_UP_STYLES[event.powerUp.kind];
        emitShards(this, event.powerUp, hue);
        showBanner(this, BANNER_POSITION, title);
        break;
      }
      case 'levelCleared':
        showBanner(this, BANNER_POSITION, `Level ${this.state.level}`);
        this.brickViews.forEach(view => scaleInObject(view));
        break;
      case 'lifeLost':
        emitShards(this, getPaddleBox(this.state), hues.blue, 20);
        if (this.state.lifeCount === 0) {
          this.endRound();
        } else {
          shakeCamera(this);
        }
        break;
    }
  }

  private showBrickHit(brick: Brick): void {
    const center = getBrickBox(brick);
    emitShards(this, center, getBrickHue(brick), 7);
    if (brick.isExplosive) {
      const flash = drawGlow(this.add.graphics(center), 44, hues.amber.light);
      drawSparkle(flash, 28, hues.amber.highlight);
      fadeOutObject(flash, { scale: 2.2, duration: 420, ease: 'Quad.easeOut' });
      shakeCamera(this);
    }
  }

  private renderState(): void {
    const { state, foreground } = this;
    this.levelLabel.setText(`Level ${state.level}`);
    this.promptLabel.setVisible(canLaunchBall(state));
    this.renderBricks();
    foreground.clear();
    drawLives(foreground, state.lifeCount);
    drawPaddle(foreground, getPaddleBox(state));
    state.powerUps.forEach(powerUp => drawPowerUp(foreground, powerUp));
    const balls = canLaunchBall(state) ? [createBallOnPaddle(state)] : state.balls;
    balls.forEach(ball => drawBall(foreground, ball));
  }

  /** Bricks are immutable, so a damaged brick is a new key and gets a new view. */
  private renderBricks(): void {
    for (const [brick, view] of this.brickViews) {
      if (!this.state.bricks.includes(brick)) {
        view.destroy();
        this.brickViews.delete(brick);
      }
    }
    for (const brick of this.state.bricks) {
      if (!this.brickViews.has(brick)) {
        this.brickViews.set(brick, drawBrick(this.add.graphics(getBrickBox(brick)), brick));
      }
    }
  }
}
