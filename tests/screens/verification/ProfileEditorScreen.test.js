import { screen } from '@testing-library/react-native';

import { ProfileEditorScreen } from '../../../app/pro/profile/ProfileEditorScreen';
import { buildProvider } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';
import { buildNewProvider } from './fixtures';

function renderEditor(provider, options) {
  return renderScreen(ProfileEditorScreen, { role: 'pro', queries: { getProvider: provider }, ...options });
}

test('shows a skeleton while the profile loads', async () => {
  await renderEditor(undefined);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([
  ['unknown', /Something went wrong/],
  ['not_allowed', /no longer available to you/],
])('explains a load that fails with %s', async (reason, message) => {
  await renderEditor({ reason });
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each(['Save profile', 'Add a profile photo'])('disables "%s" offline', async (name) => {
  await renderEditor(buildProvider(), { isOffline: true });
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('requires a spot and a language in an empty profile', async () => {
  const { api } = await renderEditor(buildNewProvider({ spots: [], languages: [] }));

  await pressControl('Save profile');

  expect(screen.getAllByText('Choose at least 1.')).toHaveLength(2);
  expect(api.updateProviderProfile).not.toHaveBeenCalled();
});

test('saves only the normalised profile fields', async () => {
  const { api } = await renderEditor(buildNewProvider());

  await typeText('Name riders see', '  North Lagoon ');
  await pressControl('School', 'radio');
  await pressControl('Instructors: increase');
  await pressControl('Safaga', 'checkbox');
  await pressControl('German', 'checkbox');
  await pressControl('Save profile');

  expect(api.updateProviderProfile).toHaveBeenCalledWith({
    type: 'school',
    displayName: 'North Lagoon',
    bio: 'Nine seasons on the lagoon.',
    spots: ['dahab', 'safaga'],
    languages: ['en'],
    instructorCount: 2,
  });
});

test('keeps the input after a failed save', async () => {
  const { api } = await renderEditor(buildProvider());
  api.updateProviderProfile.mockRejectedValue({ reason: 'offline' });

  await typeText('Name riders see', 'Salma Hassan');
  await pressControl('Save profile');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not reach Bahari/);
  expect(screen.getByDisplayValue('Salma Hassan')).toBeOnTheScreen();
});

test('locks the type after submission and says why', async () => {
  await renderEditor(buildProvider());

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByText(/can no longer be changed/)).toBeOnTheScreen();
});

test('previews unsaved changes', async () => {
  await renderEditor(buildProvider());

  await typeText('Name riders see', 'Salma Hassan');
  await pressControl('Preview');

  expect(screen.getByText('Salma Hassan')).toBeOnTheScreen();
});

test('uploads a picked cover at once', async () => {
  const file = { uri: 'file:///beach.jpg', name: 'beach.jpg', size: 2048, mime: 'image/jpeg' };
  const { api, device } = await renderEditor(buildProvider());
  device.pickers.pickPhoto.mockResolvedValue({ status: 'picked', file });

  await pressControl('Add a cover photo');
  await pressControl('Choose from your photos');

  expect(api.uploadMedia).toHaveBeenCalledWith(expect.objectContaining({ kind: 'cover', file }));
});

test('explains a denied camera permission', async () => {
  const { device } = await renderEditor(buildProvider());
  device.pickers.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressControl('Add a profile photo');
  await pressControl('Take a photo');

  expect(screen.getByText(/needs your permission to use the camera/)).toBeOnTheScreen();
});
