import type { RoundListener, RoundScene } from '../scene/RoundScene';

export interface GameDefinition {
  /** The game's directory name. */
  slug: string;
  coverUrl: string;
  /** The steps of the how-to-play hint. Three short ones fit the smallest screen. */
  instructions: readonly string[];
  /** CSS colors of the page's diagonal gradient and of the glow at its center. */
  background: { start: string; end: string; glow: string };
  Scene: new (listener: RoundListener) => RoundScene;
}
