import type { DevControls } from '../devControls';

const PLAY_MINUTES = [1, 5, 15];

interface GameSectionProps {
  controls: DevControls;
}

export function GameSection({ controls }: GameSectionProps) {
  return (
    <section>
      <h2>Game</h2>
      <p>Open a game, then simulate minutes of play.</p>
      {PLAY_MINUTES.map(minutes => (
        <button key={minutes} onClick={() => controls.simulatePlay(minutes * 60)}>
          Play {minutes} min
        </button>
      ))}
      <button onClick={controls.terminateGamePage}>Kill the web view</button>
    </section>
  );
}
