/**
 * Lists touch targets under 44 pt, clipped text, and words split across lines.
 * Playwright serializes this function into the page, so its helpers are nested.
 */
export function findLayoutViolations() {
  const violations = new Set();
  const isVisible = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');

  function checkTargetSize(target) {
    const { width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) < 43.9) {
      violations.add(`small target: ${target.ariaLabel ?? target.textContent} ${width}×${height}`);
    }
  }

  function checkWordBreaks(textNode) {
    const range = new Range();
    for (const word of textNode.data.matchAll(/[\p{L}\d]{2,}/gu)) {
      range.setStart(textNode, word.index + 1);
      range.setEnd(textNode, word.index + word[0].length);
      if (range.getClientRects().length > 1) violations.add(`split word: ${word[0]}`);
    }
  }

  function checkClipping(textNode) {
    const textBox = textNode.parentElement.getBoundingClientRect();
    let isScrollable = false;
    let ancestor = textNode.parentElement.parentElement;
    for (; ancestor !== document.body; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      isScrollable ||= overflowY === 'auto';
      if (overflowX === 'visible' && !ancestor.matches('button, [role=tablist]')) continue;
      const bounds = ancestor.getBoundingClientRect();
      const excessX = Math.max(bounds.left - textBox.left, textBox.right - bounds.right);
      const excessY = Math.max(bounds.top - textBox.top, textBox.bottom - bounds.bottom);
      if (excessX > 1 || (excessY > 1 && !isScrollable)) {
        violations.add(`clipped text: ${textNode.data}`);
      }
    }
  }

  const targetSelector = 'button, input, textarea, [role=button], [role=tab], [role=radio]';
  for (const target of document.querySelectorAll(targetSelector)) {
    if (isVisible(target)) checkTargetSize(target);
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let textNode = walker.nextNode(); textNode; textNode = walker.nextNode()) {
    const element = textNode.parentElement;
    if (textNode.data.trim() === '') continue;
    // A note preview is truncated by design.
    if (!isVisible(element) || getComputedStyle(element).textOverflow === 'ellipsis') continue;
    checkWordBreaks(textNode);
    checkClipping(textNode);
  }
  return [...violations];
}
