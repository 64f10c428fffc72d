import { fireEvent, screen } from '@testing-library/react-native';

import { Button, Chip, ChipGroup, StarRating, Stepper, SwitchRow, TextField } from '../../components';
import { renderComponent } from './renderComponent';

const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'German' },
  { value: 'pl', label: 'Polish' },
];

test('a loading Button ignores a press', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Pay" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Pay', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a Button with a disabledReason is disabled and shows the reason', async () => {
  await renderComponent(<Button label="Pay" disabledReason="Choose a time." onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(screen.getByText('Choose a time.')).toBeOnTheScreen();
});

test('a removable Chip calls onRemove', async () => {
  const onRemove = jest.fn();
  await renderComponent(<Chip label="German" onRemove={onRemove} />);

  fireEvent.press(screen.getByRole('button', { name: 'Remove German' }));

  expect(onRemove).toHaveBeenCalledTimes(1);
});

test.each([
  ['Polish', ['de', 'pl']],
  ['German', []],
])('pressing %s in a multiple ChipGroup holding German reports %j', async (name, expectedValue) => {
  const onChange = jest.fn();
  await renderComponent(<ChipGroup isMultiple options={LANGUAGE_OPTIONS} value={['de']} onChange={onChange} />);

  fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('a single ChipGroup reports the pressed value', async () => {
  const onChange = jest.fn();
  await renderComponent(<ChipGroup options={LANGUAGE_OPTIONS} value="de" onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Polish', checked: false }));

  expect(onChange).toHaveBeenCalledWith('pl');
});

test('a Stepper at max disables only its increase button', async () => {
  await renderComponent(<Stepper label="Riders" value={2} max={2} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Riders: increase' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Riders: decrease' })).toBeEnabled();
});

test('pressing a SwitchRow reports the opposite value', async () => {
  const onChange = jest.fn();
  await renderComponent(<SwitchRow title="Grant tick" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Grant tick' }));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a StarRating input reports the pressed star count', async () => {
  const onChange = jest.fn();
  await renderComponent(<StarRating value={0} onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));

  expect(onChange).toHaveBeenCalledWith(4);
});

test('a secure TextField hides its value until Show password is pressed', async () => {
  await renderComponent(<TextField label="Password" value="secret" isSecure />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a TextField shows its error instead of its hint', async () => {
  await renderComponent(<TextField label="Name" value="" hint="As on your ID" error="Enter your name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
  expect(screen.queryByText('As on your ID')).toBeNull();
});

test('a TextField counts text beyond characterLimit without truncating it', async () => {
  await renderComponent(<TextField label="Bio" value="Kiting" characterLimit={5} />);

  expect(screen.getByText('6/5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).not.toHaveProp('maxLength');
});
