import { gradients, palette } from '../../../src/theme/tokens';
import { HUD_HEIGHT } from '../scene/RoundScene';
import type { GameDefinition } from './GameDefinition';
import shellMarkup from './shell.html?raw';
import './shell.css';
import './dialogs.css';

export type Phase = 'hint' | 'playing' | 'paused' | 'gameOver';
type Action = 'pause' | 'resume' | 'restart';

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`shell.html has no element with id=${id}`);
  }
  return element;
}

function queryElements(selector: string): NodeListOf<HTMLElement> {
  return document.querySelectorAll<HTMLElement>(selector);
}

export function mountShell({ background, coverUrl, instructions }: GameDefinition): void {
  const customProperties = {
    ...palette,
    ...background,
    buttonGradient: gradients.brandButton.join(),
    hudHeight: `${HUD_HEIGHT}px`,
  };
  for (const [name, value] of Object.entries(customProperties)) {
    document.body.style.setProperty(`--${name}`, value);
  }
  document.body.innerHTML = shellMarkup;
  getElement('title').textContent = document.title;
  getElement('cover').setAttribute('src', coverUrl);
  for (const instruction of instructions) {
    const item = document.createElement('li');
    item.textContent = instruction;
    getElement('instructions').append(item);
  }
}

export function addActionListener(action: Action, listener: () => void): void {
  for (const button of queryElements(`[data-action=${action}]`)) {
    button.addEventListener('click', listener);
  }
}

export function renderValue(name: 'score' | 'bestScore', value: number): void {
  for (const element of queryElements(`[data-value=${name}]`)) {
    element.textContent = value.toLocaleString();
  }
}

export function renderResultBadge(isNewBest: boolean): void {
  getElement('new-best').hidden = !isNewBest;
  getElement('previous-best').hidden = isNewBest;
}

export function renderPhase(phase: Phase): void {
  getElement('hud').hidden = phase !== 'playing';
  for (const overlay of queryElements('[data-phase]')) {
    overlay.hidden = overlay.dataset.phase !== phase;
  }
  queryElements(`[data-phase=${phase}] [role=dialog]`)[0]?.focus();
}
