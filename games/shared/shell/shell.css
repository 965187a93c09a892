/* view.ts sets the custom properties from the design tokens and the game's definition. */

@font-face {
  font-family: Sora-Bold;
  src: url('../../../src/assets/fonts/Sora-Bold.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('../../../src/assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

html {
  height: 100%;
  color-scheme: dark;
  overscroll-behavior: none;
}

body {
  height: 100%;
  overflow: hidden;
  background:
    radial-gradient(circle at center, var(--glow), transparent 70%),
    linear-gradient(150deg, var(--start), var(--end));
  color: var(--content);
  font-family: Sora-Bold, sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  user-select: none;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  transition: transform 90ms;
}

button:active {
  transform: scale(0.95);
}

#stage {
  position: fixed;
  inset: 0;
  touch-action: none;
}

#stage canvas {
  display: block;
}

.hud {
  position: fixed;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 8px;
  align-items: center;
  height: var(--hudHeight);
  padding: 0 14px;
  pointer-events: none;
}

.hud svg {
  width: 20px;
  height: 20px;
}

.hud-score {
  font-size: clamp(26px, 8.5vw, 36px);
  text-shadow: 0 2px 0 rgb(0 0 0 / 25%);
}

.best-chip,
.pause-button {
  display: flex;
  align-items: center;
  justify-content: center;
  border: 1px solid rgb(255 255 255 / 14%);
  background: rgb(15 3 24 / 45%);
}

.best-chip {
  justify-self: start;
  gap: 6px;
  height: 36px;
  padding: 0 13px 0 10px;
  border-radius: 18px;
  font-size: 14px;
}

.pause-button {
  justify-self: end;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  pointer-events: auto;
}
