import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ConfirmationSheet, OptionSheet, Sheet } from '../../components';
import { renderComponent } from './renderComponent';

test('the Android back button closes a Sheet', async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Filters" onClose={onClose} />);

  fireEvent(screen.getByText('Filters'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('pressing the scrim closes a Sheet', async () => {
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Filters" onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a loading ConfirmationSheet cannot be closed', async () => {
  const onClose = jest.fn();
  await renderComponent(<ConfirmationSheet title="Refund?" confirmLabel="Refund" isLoading onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onClose).not.toHaveBeenCalled();
});

test('an OptionSheet closes before it reports the selected value', async () => {
  const events = [];
  const options = [{ value: 'price', label: 'Lowest price' }];
  await renderComponent(
    <OptionSheet
      options={options}
      value={null}
      onClose={() => events.push('close')}
      onSelect={(value) => events.push(value)}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Lowest price' }));

  expect(events).toEqual(['close', 'price']);
});

describe('a nested Sheet', () => {
  async function renderNestedSheet() {
    const closedTitles = [];
    await renderComponent(
      <Sheet title="Filters" onClose={() => closedTitles.push('Filters')}>
        <Sheet title="Discard?" onClose={() => closedTitles.push('Discard?')} />
      </Sheet>,
    );
    return closedTitles;
  }

  test("is drawn in its parent's Modal", async () => {
    await renderNestedSheet();

    expect(screen.getByText('Discard?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('hides its parent from screen readers', async () => {
    await renderNestedSheet();

    expect(screen.queryByText('Filters')).toBeNull();
  });

  test('is the only one that the Android back button closes', async () => {
    const closedTitles = await renderNestedSheet();

    fireEvent(screen.getByText('Discard?'), 'requestClose');

    expect(closedTitles).toEqual(['Discard?']);
  });
});
