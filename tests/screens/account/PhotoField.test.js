import { screen } from '@testing-library/react-native';

import { PhotoField } from '../../../app/shared/PhotoField';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';

const PHOTO_URL = 'https://media.example/photo.jpg';

function renderField(props, options) {
  return renderScreen(() => <PhotoField name="Salma Hassan" spotCode="dahab" {...props} />, options);
}

async function openRemoval(imageName) {
  await pressControl(`Change ${imageName}`);
  await pressControl('Remove photo');
}

test('offers no removal without a photo', async () => {
  await renderField({ photoUrl: null });

  await pressControl('Add a profile photo');

  expect(screen.getByText('Take a photo')).toBeOnTheScreen();
  expect(screen.queryByText('Remove photo')).not.toBeOnTheScreen();
});

test.each([
  ['photo', 'profile photo'],
  ['cover', 'cover photo'],
])('removes the %s after a confirmation and closes both sheets', async (kind, imageName) => {
  const { api } = await renderField({ kind, photoUrl: PHOTO_URL });
  await openRemoval(imageName);
  expect(screen.getByText(`Remove your ${imageName}?`)).toBeOnTheScreen();

  await pressControl('Remove');

  expect(api.callFunction.mock.calls).toEqual([['removeImage', { kind }]]);
  expect(screen.queryByText(/Remove/)).not.toBeOnTheScreen();
});

test('keeps the photo when the confirmation is cancelled', async () => {
  const { api } = await renderField({ photoUrl: PHOTO_URL });
  await openRemoval('profile photo');

  await pressControl('Cancel');

  expect(api.callFunction).not.toHaveBeenCalled();
  expect(screen.queryByText('Remove your profile photo?')).not.toBeOnTheScreen();
});

test('shows a failed removal', async () => {
  await renderField({ photoUrl: PHOTO_URL }, { functions: { removeImage: { reason: 'unknown' } } });
  await openRemoval('profile photo');

  await pressControl('Remove');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});
