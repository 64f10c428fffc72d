import { createFormatters } from '../../../functions/domain/formatters.js';
import { loadTranslator } from './loadTranslator.js';

/** Returns one user's interactions with the app in `page`. A string `name` or `text` must match in full. */
export function createPhone(page, locale) {
  // A sheet follows the screen that it covers in document order, so the last match is the one on top.
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last();

  return {
    ...createFormatters(locale),
    t: loadTranslator(locale),
    page,
    getControl,
    getText,
    getAmountRow: (label) => getText(label).locator('../..'),
    tapControl: (name, role) => getControl(name, role).click(),
    fillField: (label, text) => getControl(label, 'textbox').fill(text),

    /** Replaces the app's clock service only: Firebase Auth and animations need the real time. */
    async setClock(now) {
      await page.evaluate((instant) => {
        globalThis.bahari.services.clock.getNow = () => new Date(instant);
        document.dispatchEvent(new Event('visibilitychange'));
      }, now);
    },
  };
}
