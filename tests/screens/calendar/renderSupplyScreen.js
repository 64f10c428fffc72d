import { renderScreen } from '../../support/renderScreen';
import { MORNING, SUPPLY_QUERIES } from './fixtures';

export function renderSupplyScreen(ScreenComponent, { queries, ...options } = {}) {
  return renderScreen(ScreenComponent, {
    role: 'pro',
    now: MORNING,
    queries: { ...SUPPLY_QUERIES, ...queries },
    ...options,
  });
}
