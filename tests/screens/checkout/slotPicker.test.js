import { act, fireEvent, screen } from '@testing-library/react-native';

import { SearchProvider } from '../../../app/search/SearchProvider';
import { RescheduleScreen } from '../../../app/search/slots/RescheduleScreen';
import { SlotPickerScreen } from '../../../app/search/slots/SlotPickerScreen';
import { buildBooking, buildOffer, buildProvider } from '../../support/builders';
import { renderScreen } from '../../support/renderScreen';
import { pressControl } from '../../support/userActions';
import { buildHold, buildSlotAt, buildSupplyQueries, DEFAULT_SLOTS } from './fixtures';

const getPayButton = () => screen.getByRole('button', { name: /^Pay deposit/ });

function SlotPickerWithSearch(props) {
  return (
    <SearchProvider>
      <SlotPickerScreen {...props} />
    </SearchProvider>
  );
}

function renderSlotPicker({ params, queries, ...options } = {}) {
  return renderScreen(SlotPickerWithSearch, {
    params: { providerId: 'pro-1', offerId: 'offer-1', ...params },
    queries: { ...buildSupplyQueries(), ...queries },
    ...options,
  });
}

describe('SlotPickerScreen', () => {
  test('shows a skeleton while the offer loads', async () => {
    await renderSlotPicker({ queries: { getOffer: undefined } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test.each([
    ['there is no open slot', buildSupplyQueries({ slots: [] }), 'No open days right now'],
    ['a query fails', { getListing: { reason: 'unknown' } }, 'We could not load this'],
    ['the rules hide the provider', { getProvider: { reason: 'not_allowed' } }, 'This lesson is not available'],
    ['the offer is inactive', { getOffer: buildOffer({ active: false }) }, 'This lesson is not available'],
  ])('explains the state when %s', async (_, queries, expectedText) => {
    await renderSlotPicker({ queries });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('disables payment offline', async () => {
    await renderSlotPicker({ isOffline: true });

    expect(getPayButton()).toBeDisabled();
    expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
  });

  test('preselects the first open day and time', async () => {
    await renderSlotPicker();

    expect(screen.getByRole('button', { name: 'Tuesday 16 March' })).toBeSelected();
    expect(screen.getByRole('radio', { name: '10:00, 2 places' })).toBeChecked();
  });

  test.each([[{ date: '2027-03-17' }], [{ riders: 3 }]])('preselects the first day that suits %j', async (params) => {
    await renderSlotPicker({ params });

    expect(screen.getByRole('button', { name: 'Thursday 18 March' })).toBeSelected();
  });

  test("skips today for a group when today's only large slot has started", async () => {
    const slots = [
      buildSlotAt('2027-03-10', '11:00'),
      buildSlotAt('2027-03-10', '15:00', { booked: 3 }),
      ...DEFAULT_SLOTS,
    ];
    await renderSlotPicker({
      params: { riders: 2 },
      queries: buildSupplyQueries({ slots }),
      now: new Date('2027-03-10T10:00:00Z'),
    });

    expect(screen.getByRole('button', { name: 'Tuesday 16 March' })).toBeSelected();
  });

  test('shows 6,000, 1,200 and 4,800 for two riders at 3,000', async () => {
    await renderSlotPicker();

    await pressControl('Riders: increase');

    expect(screen.getByText('EGP 6,000')).toBeOnTheScreen();
    expect(screen.getByText('EGP 1,200')).toBeOnTheScreen();
    expect(screen.getByText('EGP 4,800')).toBeOnTheScreen();
  });

  test('says so when the chosen time lowers the rider count', async () => {
    await renderSlotPicker({ params: { riders: 2 } });

    await pressControl('13:00, 1 place', 'radio');

    expect(screen.getByText('Only 1 place left at this time')).not.toHaveProp('role', 'alert');
    expect(getPayButton()).toHaveTextContent('Pay deposit • EGP 600');
  });

  test.each([
    ['moderate', 'Full refund until Sat 13 Mar, 10:00.'],
    ['strict', 'Starts soon: no refund if you cancel.'],
  ])('states the %s policy for the selected slot', async (policy, expectedText) => {
    await renderSlotPicker({ queries: { getOffer: buildOffer({ policy }) } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("disables a time that overlaps the instructor's booked slot of another offer", async () => {
    const bookedSlot = buildSlotAt('2027-03-16', '09:00', { offer: buildOffer({ id: 'offer-2' }), booked: 1 });
    const slots = [bookedSlot, buildSlotAt('2027-03-16', '10:00'), buildSlotAt('2027-03-16', '11:00')];
    await renderSlotPicker({ queries: buildSupplyQueries({ slots }) });

    expect(screen.getByRole('radio', { name: '10:00, Unavailable' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '11:00, 4 places' })).toBeChecked();
  });

  test('selects no other time when the selected slot fills up', async () => {
    const { api } = await renderSlotPicker();

    act(() => api.emitQueryResult('listSlotsAroundDate', [{ ...DEFAULT_SLOTS[0], booked: 4 }, DEFAULT_SLOTS[1]]));

    expect(screen.getByRole('radio', { name: '13:00, 1 place' })).not.toBeChecked();
    expect(getPayButton()).toBeDisabled();
  });

  test('disables the days on which the provider is away', async () => {
    const provider = buildProvider({ awayFrom: '2027-03-09', awayUntil: '2027-03-16' });
    await renderSlotPicker({ queries: buildSupplyQueries({ provider }) });

    expect(screen.getByText('Away until Tue 16 Mar')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tuesday 16 March' })).toBeDisabled();
  });

  test('holds the slot under the terms shown and opens its payment', async () => {
    const { api, onNavigate } = await renderSlotPicker({
      params: { riders: 2 },
      functions: { createHold: { bookingId: 'booking-1' } },
    });

    await pressControl(/^Pay deposit/);

    expect(api.callFunction).toHaveBeenCalledWith('createHold', {
      requestId: expect.any(String),
      slotId: DEFAULT_SLOTS[0].id,
      riders: 2,
      expectedTotalEgp: 6000,
      expectedPolicy: 'moderate',
    });
    expect(onNavigate).toHaveBeenCalledWith('Payment', expect.objectContaining({ bookingId: 'booking-1' }));
  });

  test.each([
    ['reuses the requestId after a failure', { reason: 'offline' }, 1],
    ['uses a new requestId after a success', { bookingId: 'booking-1' }, 2],
  ])('%s', async (_, createHold, expectedIdCount) => {
    const { api } = await renderSlotPicker({ functions: { createHold } });

    await pressControl(/^Pay deposit/);
    await pressControl(/^Pay deposit/);

    expect(api.callFunction).toHaveBeenCalledTimes(2);
    expect(new Set(api.callFunction.mock.calls.map(([, input]) => input.requestId)).size).toBe(expectedIdCount);
  });

  test('shows the new price after price_changed', async () => {
    const { api } = await renderSlotPicker({ functions: { createHold: { reason: 'price_changed' } } });

    await pressControl(/^Pay deposit/);
    act(() => api.emitQueryResult('getOffer', buildOffer({ priceEgp: 3500 })));

    expect(screen.getByText(/The price has just changed/)).toBeOnTheScreen();
    expect(getPayButton()).toHaveTextContent('Pay deposit • EGP 700');
  });

  test('sends a guest to Welcome and keeps the selection after sign-in', async () => {
    const { api, onNavigate } = await renderSlotPicker({ role: null });
    await pressControl('13:00, 1 place', 'radio');

    await pressControl(/^Pay deposit/);
    await act(async () => api.emitSession({ uid: 'rider-1', role: 'rider' }));

    expect(onNavigate).toHaveBeenCalledWith('Welcome', undefined);
    expect(screen.getByRole('radio', { name: '13:00, 1 place' })).toBeChecked();
  });

  test('resumes an unpaid hold of the same offer', async () => {
    const { onNavigate } = await renderSlotPicker({ queries: { listCurrentBookings: [buildHold()] } });

    await pressControl(/Finish your booking/);

    expect(onNavigate).toHaveBeenCalledWith('Payment', { bookingId: 'booking-1' });
  });
});

describe('RescheduleScreen', () => {
  function renderReschedule({ otherPriceEgp = 3600, queries, ...options } = {}) {
    const otherOffer = buildOffer({ id: 'offer-2', title: 'Water starts', priceEgp: otherPriceEgp });
    const supplyQueries = buildSupplyQueries({
      offers: [buildOffer({ priceEgp: 5000 }), otherOffer],
      slots: [...DEFAULT_SLOTS, buildSlotAt('2027-03-19', '11:00', { offer: otherOffer })],
    });
    return renderScreen(RescheduleScreen, {
      params: { bookingId: 'booking-1' },
      queries: { ...supplyQueries, getBooking: buildBooking({ riders: 2, priceEgp: 3000 }), ...queries },
      ...options,
    });
  }

  function selectOtherOffer() {
    fireEvent.press(screen.getByText('First flights'));
    return act(async () => fireEvent.press(screen.getByText('Water starts')));
  }

  test('requests a slot of the same offer at the booked total', async () => {
    const { api, onNavigate } = await renderReschedule();

    await pressControl('Send request');

    expect(api.callFunction).toHaveBeenCalledWith('requestReschedule', {
      bookingId: 'booking-1',
      newSlotId: DEFAULT_SLOTS[3].id,
      expectedTotalEgp: 6000,
    });
    expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
  });

  test('disables the current slot and a slot with too few seats', async () => {
    await renderReschedule();

    await pressControl('Tuesday 16 March');

    expect(screen.getByRole('radio', { name: '10:00, Your time' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '13:00, 1 place' })).toBeDisabled();
  });

  test.each([
    [3600, 'You will pay EGP 1,200 more in cash.'],
    [2500, 'You will pay EGP 1,000 less in cash.'],
  ])('shows the change in cash due for another offer at %i', async (otherPriceEgp, expectedText) => {
    await renderReschedule({ otherPriceEgp });

    await selectOtherOffer();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers a slot that only the moved booking itself blocks', async () => {
    const slots = [buildSlotAt('2027-03-16', '10:00', { capacity: 2, booked: 2 }), buildSlotAt('2027-03-16', '11:00')];
    await renderReschedule({ queries: buildSupplyQueries({ slots }) });

    expect(screen.getByRole('radio', { name: '11:00, 4 places' })).toBeChecked();
  });

  test('refuses a total below the deposit', async () => {
    await renderReschedule({ otherPriceEgp: 599 });

    await selectOtherOffer();

    expect(screen.getByText(/costs less than the deposit you paid/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  test('disables the request offline', async () => {
    await renderReschedule({ isOffline: true });

    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  test.each([
    ['the rules hide the provider', { getProvider: { reason: 'not_allowed' } }, 'This booking cannot be moved'],
    ['no offer is active', { listActiveOffers: [] }, 'This booking cannot be moved'],
    ['a query fails', { listActiveOffers: { reason: 'unknown' } }, 'We could not load this'],
  ])('explains the state when %s', async (_, queries, expectedText) => {
    await renderReschedule({ queries });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
