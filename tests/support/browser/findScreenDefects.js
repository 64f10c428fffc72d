/** Runs in the page. Returns a description of each overflow, unlabelled control and missing translation. */
export function findScreenDefects() {
  const CONTROLS =
    'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const isVisible = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const listVisible = (selector) => [...document.querySelectorAll(selector)].filter(isVisible);
  const describeElement = (element) => element.textContent.slice(0, 60) || element.outerHTML.slice(0, 120);

  function isInCarousel(element) {
    return (
      element &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) || isInCarousel(element.parentElement))
    );
  }

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > window.innerWidth + 1) && !isInCarousel(element.parentElement);
  }

  function isUnlabelled(element) {
    return !element.ariaLabel && !/[\p{L}\p{N}]/u.test(element.textContent);
  }

  const missingTranslations = document.body.innerText.match(/\[missing .*?\]|%\{\w+\}/g) ?? [];
  return [
    ...listVisible(`[dir], ${CONTROLS}`)
      .filter(isOverflowing)
      .map((element) => `overflow: ${describeElement(element)}`),
    ...listVisible(CONTROLS)
      .filter(isUnlabelled)
      .map((element) => `unlabelled control: ${describeElement(element)}`),
    ...missingTranslations.map((text) => `missing translation: ${text}`),
  ];
}
