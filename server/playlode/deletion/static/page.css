@font-face {
  font-family: Sora;
  font-weight: 700;
  font-display: swap;
  src: url('Sora-Bold.ttf');
}

/* The values of the app's src/theme/tokens.ts. */
:root {
  color-scheme: dark;
  --canvas: #0f0318;
  --canvas-deep: #05000a;
  --surface: #1a0b2e;
  --outline: #3a144e;
  --outline-strong: #7e4ba8;
  --brand: #7a29af;
  --brand-bright: #b366ff;
  --xp: #ffb444;
  --danger: #ff7a7a;
  --content: #ffffff;
  --content-muted: #b3a6c4;
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: radial-gradient(600px 340px at top, var(--outline), transparent) no-repeat
    var(--canvas);
}

body {
  display: flex;
  flex-direction: column;
  gap: 28px;
  max-width: 460px;
  min-height: 100dvh;
  margin: auto;
  padding: 28px 20px;
  color: var(--content-muted);
  font: 16px/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header,
h1,
button {
  color: var(--content);
  font-family: Sora, system-ui, sans-serif;
  font-weight: 700;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 20px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 14px;
}

h1 {
  font-size: 26px;
  line-height: 1.25;
  letter-spacing: -0.5px;
}

strong,
dt {
  color: var(--content);
  font-weight: 600;
}

dl {
  padding: 4px 18px 18px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--surface);
  font-size: 14px;
}

dt {
  margin-top: 14px;
}

form {
  display: grid;
  gap: 6px;
}

label {
  margin-top: 8px;
  font-size: 14px;
}

input {
  min-width: 0;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--outline-strong);
  border-radius: 14px;
  background: var(--canvas-deep);
  color: var(--content);
  font: inherit;
}

input:has(+ [role='alert']) {
  border-color: var(--danger);
}

[role='alert'] {
  color: var(--danger);
  font-size: 14px;
}

button {
  min-height: 56px;
  margin-top: 14px;
  border: 0;
  border-radius: 28px;
  background: var(--brand);
  font-size: 16px;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.danger {
  border: 1px solid var(--danger);
  background: none;
  color: var(--danger);
}

button.link {
  min-height: 44px;
  margin: 0;
  background: none;
  font-size: 14px;
}

a,
button.link {
  color: var(--xp);
}

:focus-visible {
  outline: 2px solid var(--brand-bright);
  outline-offset: 2px;
}

footer {
  font-size: 14px;
  text-align: center;
}
