/**
 * Lists the text that is clipped, broken inside a word or outside a Text, and the controls that are
 * too small or have no name. It runs in the page, so it can refer to nothing outside its own body.
 */
export function listLayoutDefects(): string[] {
  const MIN_TARGET_SIZE = 44;
  /** A longer or wider word, such as an address or a hash, may break. */
  const MAX_UNBROKEN_WORD_LENGTH = 20;
  const MAX_UNBROKEN_WORD_WIDTH = innerWidth * 0.65;
  /** Longer text may be a preview that ends in an ellipsis. */
  const MAX_UNTRUNCATED_LENGTH = 40;
  const TOLERANCE = 2;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';

  function listVisibleElements(selector: string) {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element => element.checkVisibility() && element.closest('[aria-hidden=true]') === null,
    );
  }

  function listWords(element: Element) {
    const words = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
      for (const match of node.textContent!.matchAll(/[^\s\u200B–-]+/g)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        words.push({ text: match[0], lineBoxes: [...range.getClientRects()] });
      }
    }
    return words;
  }

  function listBrokenWords(element: Element) {
    return listWords(element)
      .filter(({ text }) => text.length <= MAX_UNBROKEN_WORD_LENGTH)
      .filter(({ lineBoxes }) => new Set(lineBoxes.map(box => box.top)).size > 1)
      .filter(
        ({ lineBoxes }) =>
          lineBoxes.reduce((sum, box) => sum + box.width, 0) <= MAX_UNBROKEN_WORD_WIDTH,
      );
  }

  function isTruncated(element: HTMLElement) {
    return (
      getComputedStyle(element).overflow !== 'visible' &&
      element.textContent.length <= MAX_UNTRUNCATED_LENGTH &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + TOLERANCE)
    );
  }

  function isClipped(element: Element) {
    const box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent !== null; parent = parent.parentElement) {
      const { overflowX, overflowY, borderWidth } = getComputedStyle(parent);
      const { left, right, top, bottom } = parent.getBoundingClientRect();
      const excessX = overflowX === 'auto' ? 0 : Math.max(left - box.left, box.right - right);
      const excessY = overflowY === 'auto' ? 0 : Math.max(top - box.top, box.bottom - bottom);
      const hasEdge = overflowX !== 'visible' || borderWidth !== '0px';
      if (hasEdge && Math.max(excessX, excessY) > TOLERANCE) {
        return true;
      }
      if (overflowX === 'auto' || overflowY === 'auto') {
        break;
      }
    }
    return false;
  }

  function hasTextNode({ childNodes }: Element) {
    return [...childNodes].some(node => node.nodeType === Node.TEXT_NODE);
  }

  function isTooSmall({ offsetWidth, offsetHeight }: HTMLElement) {
    return Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE;
  }

  function getName(control: HTMLElement) {
    return control.ariaLabel ?? control.textContent;
  }

  // react-native-web renders each outermost Text with this attribute.
  const texts = listVisibleElements('#root :not(input, textarea)[dir=auto]');
  const views = listVisibleElements('#root div:not([dir=auto])');
  const controls = listVisibleElements(`#root :is(${CONTROL_SELECTOR})`);
  return [
    ...texts.flatMap(listBrokenWords).map(word => `broken word: ${word.text}`),
    ...texts.filter(isTruncated).map(text => `truncated text: ${text.textContent}`),
    ...texts.filter(isClipped).map(text => `clipped text: ${text.textContent}`),
    ...views.filter(hasTextNode).map(view => `string outside a Text: ${view.textContent}`),
    ...controls.filter(isTooSmall).map(control => `small target: ${getName(control)}`),
    ...controls.filter(control => !getName(control)).map(({ role }) => `unnamed control: ${role}`),
  ];
}
