import { screen } from '@testing-library/react-native';

import { Icon, Text } from '../../components';
import { renderComponent } from './renderComponent';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

test.each([
  ['en', 'start', 'left'],
  ['en', 'end', 'right'],
  ['ar', 'start', 'right'],
  ['ar', 'end', 'left'],
])('in locale %s, align %s is the %s edge', async (locale, align, textAlign) => {
  await renderComponent(<Text align={align}>Dahab</Text>, { locale });

  expect(screen.getByText('Dahab')).toHaveStyle({ direction: 'ltr', textAlign });
});

test.each([
  ['en', '10:00 مرحبا', 'right'],
  ['ar', 'Привет', 'left'],
  ['ar', '123', 'right'],
])('in locale %s, user text "%s" aligns to the %s edge', async (locale, text, textAlign) => {
  await renderComponent(<Text isUserText>{text}</Text>, { locale });

  expect(screen.getByText(text)).toHaveStyle({ textAlign });
});

test('a directional icon is mirrored in Arabic', async () => {
  await renderComponent(<Icon name="chevron-back" />, { locale: 'ar' });

  expect(screen.root).toHaveStyle(MIRRORED_STYLE);
});

test('a checkmark is not mirrored in Arabic', async () => {
  await renderComponent(<Icon name="checkmark" />, { locale: 'ar' });

  expect(screen.root).not.toHaveStyle(MIRRORED_STYLE);
});

test.each([
  ['en', 34],
  ['ar', 41],
])('in locale %s, a title has a line height of %d', async (locale, lineHeight) => {
  await renderComponent(<Text variant="title">Dahab</Text>, { locale });

  expect(screen.getByText('Dahab')).toHaveStyle({ lineHeight });
});
