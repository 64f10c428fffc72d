import { AccessibilityInfo } from 'react-native';

import { Banner, FieldMessage } from '../../components';
import { renderComponent } from './renderComponent';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('a field error is announced to the screen reader', async () => {
  await renderComponent(<FieldMessage error="Enter a number." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number.');
});

test('an error banner is announced to the screen reader', async () => {
  await renderComponent(<Banner tone="danger" message="The payment was declined." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The payment was declined.');
});

test('an information banner does not interrupt the screen reader', async () => {
  await renderComponent(<Banner message="Certificate checked by Bahari" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
