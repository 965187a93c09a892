import Phaser from 'phaser';

/** Gives the canvas one pixel per device pixel, which Phaser's own scale modes do not. */
function resizeCanvas(game: Phaser.Game, parent: HTMLElement): void {
  const pixelRatio = window.devicePixelRatio;
  game.scale.resize(
    Math.round(parent.clientWidth * pixelRatio),
    Math.round(parent.clientHeight * pixelRatio),
  );
  game.scale.setZoom(1 / pixelRatio);
}

/** Resolves with a running Phaser game that fills `parent` and has no scene yet. */
export async function createEngine(parent: HTMLElement): Promise<Phaser.Game> {
  const game = await new Promise<Phaser.Game>(
    resolve =>
      new Phaser.Game({
        // The artwork is vector paths, which Canvas 2D antialiases and draws quickly without a GPU.
        type: Phaser.CANVAS,
        parent,
        transparent: true,
        banner: false,
        audio: { noAudio: true },
        // Smoothing caps the frame delta in an unfocused frame, which would change the game's speed.
        fps: { smoothStep: false },
        scale: { mode: Phaser.Scale.NONE },
        callbacks: { postBoot: resolve },
      }),
  );
  resizeCanvas(game, parent);
  window.addEventListener('resize', () => resizeCanvas(game, parent));
  return game;
}
