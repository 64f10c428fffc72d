import * as Haptics from 'expo-haptics';

import { haptics } from '../../services/device/haptics';

jest.mock('expo-haptics');

test.each([
  ['notifySuccess', 'success'],
  ['notifyError', 'error'],
])('%s plays the %s pattern', (methodName, feedbackType) => {
  Haptics.notificationAsync.mockResolvedValue();

  haptics[methodName]();

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});

test('a haptics failure does not reach the caller', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('no vibrator'));

  expect(await haptics.notifySelection()).toBeUndefined();
});
