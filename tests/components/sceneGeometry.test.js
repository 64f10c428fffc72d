import { getInsetViewport, getViewport } from '../../components/sceneGeometry';

test.each([
  [358, 124],
  [390, 844],
  [320, 212],
  [64, 64],
])('a %i by %i Scene contains the kite and the rider', (width, height) => {
  const viewport = getViewport({ width, height });

  expect(viewport.x).toBeLessThan(245);
  expect(viewport.x + viewport.width).toBeGreaterThan(380);
  expect(viewport.y).toBeLessThan(50);
  expect(viewport.y + viewport.height).toBeGreaterThan(200);
});

test('insets extend the viewport above and beyond the kite', () => {
  const viewport = getInsetViewport({ width: 500, height: 290 }, { top: 50, end: 100 });

  expect(viewport).toEqual({ x: 0, y: -50, width: 500, height: 290, scale: 1 });
});
