.overlay {
  position: fixed;
  inset: 0;
  display: flex;
  padding: 16px 20px;
  overflow-y: auto;
  background: rgb(5 0 10 / 60%);
}

.card {
  width: 100%;
  max-width: 340px;
  margin: auto;
  padding: 24px 20px 20px;
  overflow: hidden;
  border-radius: 28px;
  outline: 0;
  background: linear-gradient(var(--surfaceRaised), var(--surface) 60%);
  box-shadow:
    0 0 0 1px rgb(255 255 255 / 12%),
    0 20px 48px rgb(0 0 0 / 45%);
  text-align: center;
}

h1 {
  font-size: 26px;
  font-weight: normal;
}

#cover {
  display: block;
  width: calc(100% + 40px);
  height: clamp(110px, 100vh - 340px, 240px);
  margin: -24px -20px 16px;
  object-fit: cover;
}

#instructions {
  display: grid;
  gap: 10px;
  margin-top: 14px;
  font:
    14px / 1.35 Inter-Regular,
    sans-serif;
  text-align: left;
}

#instructions li {
  display: flex;
  gap: 10px;
  align-items: center;
  counter-increment: step;
}

#instructions li::before {
  content: counter(step);
  flex: 0 0 26px;
  border-radius: 50%;
  background: var(--surfaceRaised);
  color: var(--xp);
  font:
    12.5px / 26px Sora-Bold,
    sans-serif;
  text-align: center;
}

.emblem {
  width: 84px;
  margin-bottom: 4px;
  filter: drop-shadow(0 0 20px rgb(255 180 68 / 45%));
}

.card-score {
  margin: 4px 0 8px;
  color: var(--brandBright);
  font-size: 52px;
}

.badge {
  display: inline-block;
  padding: 6px 14px;
  border-radius: 16px;
  background: var(--surfaceRaised);
  color: var(--contentMuted);
  font-size: 14px;
}

.badge-success {
  background: rgb(69 224 165 / 15%);
  color: var(--success);
}

.primary-button,
.secondary-button {
  width: 100%;
  min-height: 52px;
  border-radius: 26px;
}

.primary-button {
  margin-top: 20px;
  background: linear-gradient(var(--buttonGradient));
}

.secondary-button {
  margin-top: 12px;
  border: 1px solid var(--outlineStrong);
}

@media (prefers-reduced-motion: no-preference) {
  .card {
    animation: card-enter 260ms cubic-bezier(0.2, 1.3, 0.5, 1);
  }
}

@keyframes card-enter {
  from {
    opacity: 0;
    transform: translateY(16px) scale(0.92);
  }
}
