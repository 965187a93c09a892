<main id="stage"></main>

<header id="hud" hidden class="hud">
  <div class="best-chip">
    <svg viewBox="0 0 24 24" aria-hidden="true"><use href="#crown" /></svg>
    <output data-value="bestScore" aria-label="Best score" aria-live="off"></output>
  </div>
  <output class="hud-score" data-value="score" aria-label="Score" aria-live="off"></output>
  <button class="pause-button" data-action="pause" aria-label="Pause">
    <svg viewBox="0 0 24 24" fill="currentColor" aria-hidden="true">
      <rect x="5" y="4" width="5" height="16" rx="1.5" />
      <rect x="14" y="4" width="5" height="16" rx="1.5" />
    </svg>
  </button>
</header>

<div class="overlay" data-phase="hint" hidden>
  <section class="card" tabindex="-1" role="dialog" aria-modal="true" aria-label="How to play">
    <img id="cover" alt="" />
    <h1 id="title"></h1>
    <ol id="instructions"></ol>
    <button class="primary-button" data-action="resume">Play</button>
  </section>
</div>

<div class="overlay" data-phase="paused" hidden>
  <section class="card" tabindex="-1" role="dialog" aria-modal="true" aria-label="Paused">
    <h1>Paused</h1>
    <p class="card-score" data-value="score"></p>
    <p class="badge">Best <span data-value="bestScore"></span></p>
    <button class="primary-button" data-action="resume">Resume</button>
    <button class="secondary-button" data-action="restart">Start over</button>
  </section>
</div>

<div class="overlay" data-phase="gameOver" hidden>
  <section class="card" tabindex="-1" role="dialog" aria-modal="true" aria-label="Game over">
    <svg class="emblem" viewBox="0 0 24 24" aria-hidden="true">
      <g id="crown">
        <path d="M1 7l6 4 5-8 5 8 6-4-3 14H4z" fill="#ffb444" />
        <path d="M1 7l6 4-3.64 7z" fill="#ffdd8f" />
        <path d="M12 3v15l-5-7z" fill="#fff5d6" />
        <path d="M12 3l5 8-5 7z" fill="#ffdd8f" />
        <path d="M17 11l3.64 7H12z" fill="#f59b23" />
        <path d="M23 7l-2.36 11L17 11zM3.36 18H12v3H4z" fill="#db7a12" />
        <path d="M12 18h8.64L20 21h-8z" fill="#b0560b" />
      </g>
    </svg>
    <h1>Game over</h1>
    <p class="card-score" data-value="score"></p>
    <p id="new-best" class="badge badge-success">New best!</p>
    <p id="previous-best" class="badge">Best <span data-value="bestScore"></span></p>
    <button class="primary-button" data-action="restart">Play again</button>
  </section>
</div>
