import type Phaser from 'phaser';

import { fonts } from '../../../src/theme/tokens';
import { ROUND_SCENE_KEY } from '../scene/RoundScene';
import { loadBestScore, saveBestScore } from './bestScore';
import { createBridge } from './bridge';
import { createEngine } from './engine';
import type { GameDefinition } from './GameDefinition';
import {
  addActionListener,
  getElement,
  mountShell,
  type Phase,
  renderPhase,
  renderResultBadge,
  renderValue,
} from './view';

const INPUT_EVENTS = ['pointerdown', 'pointermove', 'keydown'] as const;

/** Owns what all games share: the phase, the scores and the messages to the app. */
class Shell {
  private readonly bridge = createBridge(window);
  private phase: Phase = 'hint';
  private score = 0;
  private bestScore: number;
  private isNewBest = false;

  constructor(
    private readonly definition: GameDefinition,
    private readonly game: Phaser.Game,
  ) {
    this.bestScore = loadBestScore(window, definition.slug);
  }

  showHint(): void {
    this.createRound();
    this.renderScores();
    this.setPhase('hint');
  }

  addListeners(): void {
    addActionListener('pause', () => this.pauseRound());
    addActionListener('resume', () => this.setPhase('playing'));
    addActionListener('restart', () => this.restartRound());
    document.addEventListener('visibilitychange', () => {
      if (document.hidden) {
        this.pauseRound();
      }
    });
    for (const eventName of INPUT_EVENTS) {
      window.addEventListener(eventName, event => this.bridge.postActivity(event.timeStamp));
    }
  }

  private createRound(): void {
    const scene = new this.definition.Scene({
      onScoreChange: score => this.setScore(score),
      onGameOver: () => this.setPhase('gameOver'),
    });
    this.game.scene.add(ROUND_SCENE_KEY, scene, true);
  }

  private restartRound(): void {
    this.game.scene.stop(ROUND_SCENE_KEY).remove(ROUND_SCENE_KEY);
    this.isNewBest = false;
    this.setScore(0);
    this.createRound();
    this.setPhase('playing');
  }

  private pauseRound(): void {
    if (this.phase === 'playing') {
      this.setPhase('paused');
    }
  }

  private setPhase(phase: Phase): void {
    this.phase = phase;
    if (phase === 'playing') {
      this.game.scene.resume(ROUND_SCENE_KEY);
    } else {
      this.game.scene.pause(ROUND_SCENE_KEY);
    }
    renderPhase(phase);
  }

  private setScore(score: number): void {
    if (score === this.score) {
      return;
    }
    this.score = score;
    this.bridge.postScore(score);
    if (score > this.bestScore) {
      this.bestScore = score;
      this.isNewBest = true;
      saveBestScore(window, this.definition.slug, score);
    }
    this.renderScores();
  }

  private renderScores(): void {
    renderValue('score', this.score);
    renderValue('bestScore', this.bestScore);
    renderResultBadge(this.isNewBest);
  }
}

export async function launchGame(definition: GameDefinition): Promise<void> {
  mountShell(definition);
  // Canvas text is not redrawn when its font arrives. A font that fails does not block the game.
  await Promise.allSettled([document.fonts.load(`16px ${fonts.display}`)]);
  const shell = new Shell(definition, await createEngine(getElement('stage')));
  shell.addListeners();
  shell.showHint();
}
