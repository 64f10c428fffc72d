import { act, fireEvent, screen } from '@testing-library/react-native';

import { CalendarScreen } from '../../../app/pro/calendar/CalendarScreen';
import { pressControl } from '../../support/userActions';
import { AWAY_CONFLICT, AWAY_PROVIDER, BOOKED_SLOT, OPEN_SLOT, OVERLAPPING_SLOT } from './fixtures';
import { renderSupplyScreen } from './renderSupplyScreen';

jest.useFakeTimers();

const renderCalendar = (options) => renderSupplyScreen(CalendarScreen, options);

/** Presses the last match of each label, which is the one in the topmost sheet. */
async function pressLabels(...labels) {
  for (const label of labels) await act(async () => fireEvent.press(screen.getAllByLabelText(label).at(-1)));
}

async function addStartTimes(...times) {
  for (const time of times) {
    await pressLabels('Add time');
    await act(async () => fireEvent(screen.getByTestId('TimePicker'), 'confirm', time));
  }
}

describe('adding slots', () => {
  const functions = { createSlots: { slotIds: ['slot-1'] } };

  test('creates a weekly pattern in one call', async () => {
    const { api } = await renderCalendar({ functions });
    await pressLabels('Add sessions', 'Tue 16 Mar', /18 March/, /31 March/, 'Friday');
    await addStartTimes('13:00', '10:00');
    await pressLabels('Add 24 sessions');

    const expectedPattern = {
      fromDate: '2027-03-18',
      toDate: '2027-03-31',
      isoWeekdays: [1, 2, 3, 4, 6, 7],
      startTimes: ['10:00', '13:00'],
    };
    expect(api.callFunction.mock.calls).toEqual([
      ['createSlots', { offerId: 'offer-1', capacity: 4, ...expectedPattern }],
    ]);
  });

  test('takes the capacity from the selected offer', async () => {
    const { api } = await renderCalendar({ functions });
    await pressLabels('Add sessions', 'First flights', 'Upwind and transitions');
    await addStartTimes('16:00');
    await pressLabels('Add 1 session');
    expect(api.callFunction.mock.calls).toMatchObject([['createSlots', { offerId: 'offer-2', capacity: 1 }]]);
  });

  test('reports the slots that already existed', async () => {
    await renderCalendar({ functions });
    await pressLabels('Add sessions');
    await addStartTimes('13:00', '16:00');
    await pressLabels('Add 2 sessions');
    expect(screen.getByText('1 session was already in your calendar.')).toBeOnTheScreen();
  });

  test('counts the skipped away and past occurrences before saving', async () => {
    await renderCalendar({ queries: { getProvider: AWAY_PROVIDER } });
    await pressLabels('Add sessions', 'Tue 16 Mar', /16 March/, /31 March/);
    await addStartTimes('07:00');
    expect(screen.getByText(/^4 sessions fall in your away period/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 session is in the past/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add 11 sessions')).toBeEnabled();
  });

  test('refuses more than 1,000 slots', async () => {
    await renderCalendar();
    await pressLabels('Add sessions');
    await addStartTimes('09:00', '10:00', '11:00', '12:00', '13:00', '14:00');
    await pressLabels('Tue 16 Mar', /17 March/, ...Array(5).fill('Next month'), /31 August/);
    expect(screen.getByLabelText('Add 1,008 sessions')).toBeDisabled();
    expect(screen.getByText(/up to 1,000 sessions at once/)).toBeOnTheScreen();
  });

  test('keeps the pattern after a failure', async () => {
    await renderCalendar({ functions: { createSlots: { reason: 'offline' } } });
    await pressLabels('Add sessions');
    await addStartTimes('16:00');
    await pressLabels('Add 1 session');
    expect(screen.getByText(/We could not reach Bahari/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove 16:00')).toBeOnTheScreen();
  });

  test('asks before discarding a changed pattern', async () => {
    await renderCalendar();
    await pressLabels('Add sessions', 'Places each: decrease', 'Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing one slot', () => {
  test('lowers the capacity no further than the booked seats', async () => {
    const { api } = await renderCalendar();
    await pressControl('10:00–12:00');
    await pressLabels(...Array(3).fill('Places in the app: decrease'), 'Save places');
    expect(api.callFunction).toHaveBeenCalledWith('setSlotCapacity', { slotId: BOOKED_SLOT.id, capacity: 2 });
  });

  test('disables the removal of a booked slot', async () => {
    await renderCalendar();
    await pressControl('10:00–12:00');
    expect(screen.getByLabelText('Remove session')).toBeDisabled();
  });

  test('removes an unbooked slot after a confirmation', async () => {
    const { api } = await renderCalendar();
    await pressControl('13:00–15:00');
    await pressLabels('Remove session', 'Remove');
    expect(api.callFunction.mock.calls).toEqual([['removeSlots', { slotIds: [OPEN_SLOT.id] }]]);
  });

  test('reopens a weather-closed slot by creating it again', async () => {
    const { api } = await renderCalendar();
    await pressLabels(/17 March/);
    await pressControl('10:00–12:00');
    await pressLabels('Reopen with 4 places');
    expect(api.callFunction.mock.calls).toMatchObject([
      ['createSlots', { fromDate: '2027-03-17', toDate: '2027-03-17', isoWeekdays: [3], startTimes: ['10:00'] }],
    ]);
  });
});

describe('removing a range', () => {
  const queries = { listSlots: [BOOKED_SLOT, OVERLAPPING_SLOT, OPEN_SLOT] };

  test('keeps the booked slots', async () => {
    const { api } = await renderCalendar({ queries });
    await pressLabels('Remove sessions', 'Remove 2 sessions');
    expect(api.callFunction).toHaveBeenCalledWith('removeSlots', { slotIds: [OVERLAPPING_SLOT.id, OPEN_SLOT.id] });
    expect(screen.getByText('1 session has riders and stays in your calendar.')).toBeOnTheScreen();
  });

  test('removes only the slots of the selected offer', async () => {
    const { api } = await renderCalendar({ queries });
    await pressLabels('Remove sessions', 'All offers', 'First flights', 'Remove 1 session');
    expect(api.callFunction).toHaveBeenCalledWith('removeSlots', { slotIds: [OPEN_SLOT.id] });
  });

  test('refuses a range with more than 1,000 slots', async () => {
    await renderCalendar({ queries: { listSlots: ({ maxCount = 0 }) => Array(maxCount).fill(OPEN_SLOT) } });
    await pressLabels('Remove sessions');
    expect(screen.getByLabelText('Remove')).toBeDisabled();
    expect(screen.getByText(/more than 1,000 sessions/)).toBeOnTheScreen();
  });
});

describe('the away period', () => {
  const SAVE_LABELS = ['Away period', /25 March/, /28 March/, 'Save away period'];
  const period = { awayFrom: '2027-03-25', awayUntil: '2027-03-28' };
  const cancellationInput = { ...period, shouldCancelBookings: true };
  const functions = { setAwayPeriod: ({ shouldCancelBookings }) => (shouldCancelBookings ? {} : AWAY_CONFLICT) };

  test('lists the affected bookings without cancelling them', async () => {
    const { api } = await renderCalendar({ functions });
    await pressLabels(...SAVE_LABELS);
    expect(screen.getByText('Omar Said • 1 rider')).toBeOnTheScreen();
    expect(api.callFunction.mock.calls).toEqual([['setAwayPeriod', { ...period, shouldCancelBookings: false }]]);
  });

  test('cancels the affected bookings once the refund total is confirmed', async () => {
    const { api } = await renderCalendar({ functions });
    await pressLabels(...SAVE_LABELS, 'Cancel and refund EGP 1,800');
    expect(api.callFunction).toHaveBeenLastCalledWith('setAwayPeriod', {
      ...cancellationInput,
      expectedBookingCount: 2,
    });
  });

  test('lists a booking that was confirmed meanwhile and asks again', async () => {
    const [booking] = AWAY_CONFLICT.details.bookings;
    const bookings = [...AWAY_CONFLICT.details.bookings, { ...booking, id: 'booking-3', riderName: 'Mia Roth' }];
    const changedConflict = { ...AWAY_CONFLICT, details: { count: 3, bookings } };
    const setAwayPeriod = jest
      .fn(() => ({}))
      .mockReturnValueOnce(AWAY_CONFLICT)
      .mockReturnValueOnce(changedConflict);
    const { api } = await renderCalendar({ functions: { setAwayPeriod } });

    await pressLabels(...SAVE_LABELS, 'Cancel and refund EGP 1,800');
    expect(screen.getByText('Mia Roth • 2 riders')).toBeOnTheScreen();
    expect(screen.getByText(/You have 3 bookings/)).toBeOnTheScreen();

    await pressLabels('Cancel and refund EGP 3,000');
    expect(api.callFunction).toHaveBeenLastCalledWith('setAwayPeriod', {
      ...cancellationInput,
      expectedBookingCount: 3,
    });
  });

  test('is cleared after a confirmation', async () => {
    const { api } = await renderCalendar({ queries: { getProvider: AWAY_PROVIDER } });
    await pressLabels('Away period', 'End away period', 'I am back');
    expect(api.callFunction.mock.calls).toEqual([['clearAwayPeriod', {}]]);
  });
});
