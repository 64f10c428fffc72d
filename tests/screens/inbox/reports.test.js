import { screen } from '@testing-library/react-native';

import { ReportSheet } from '../../../app/reports/ReportSheet';
import { ReportDetailScreen } from '../../../app/verifier/reports/ReportDetailScreen';
import { renderScreen } from '../../support/renderScreen';
import { pressControl, typeText } from '../../support/userActions';
import { buildReport } from './fixtures';

// A sheet slides in on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

describe('ReportSheet', () => {
  async function renderSheet(options) {
    const onClose = jest.fn();
    const BookingReport = () => <ReportSheet targetType="booking" targetId="booking-1" onClose={onClose} />;
    return { ...(await renderScreen(BookingReport, options)), onClose };
  }

  async function fillReport() {
    await pressControl('The coach did not come', 'radio');
    await typeText('What happened? (optional)', 'I waited an hour.');
  }

  test('sends the category and the details, and confirms it', async () => {
    const { api } = await renderSheet();

    await fillReport();
    await pressControl('Send report');

    expect(api.callFunction).toHaveBeenCalledWith('createReport', {
      targetType: 'booking',
      targetId: 'booking-1',
      category: 'coach_absent',
      details: 'I waited an hour.',
    });
    expect(screen.getByText('Thank you for telling us')).toBeOnTheScreen();
  });

  test('requires a category', async () => {
    await renderSheet();

    await pressControl('Send report');

    expect(screen.getByText('Choose what is wrong.')).toBeOnTheScreen();
  });

  test('requires details for the category "other"', async () => {
    await renderSheet();

    await pressControl('Something else', 'radio');
    await pressControl('Send report');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  test('keeps the details after a refusal', async () => {
    await renderSheet({ functions: { createReport: { reason: 'too_many_reports', details: { limit: 20 } } } });

    await fillReport();
    await pressControl('Send report');

    expect(screen.getByText(/up to 20 reports a day/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('I waited an hour.')).toBeOnTheScreen();
  });

  test('asks before it discards typed details', async () => {
    const { onClose } = await renderSheet();

    await fillReport();
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('disables sending offline', async () => {
    await renderSheet({ isOffline: true });
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });
});

describe('ReportDetailScreen', () => {
  function renderReport(getReport, options) {
    return renderScreen(ReportDetailScreen, {
      role: 'verifier',
      params: { reportId: 'report-1' },
      queries: { getReport },
      ...options,
    });
  }

  async function chooseAction(label) {
    await pressControl('Take action');
    await pressControl(label);
  }

  test('shows a skeleton while loading', async () => {
    await renderReport(undefined);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each([
    ['a missing report', null, 'This report does not exist'],
    ['a failed load', { reason: 'unknown' }, /Something went wrong/],
    ['a denied load', { reason: 'not_allowed' }, /no longer available to you/],
    ['a message', buildReport(), 'Buy my used kites!'],
    ['a profile', buildReport({ targetType: 'provider' }), 'Nine seasons on the lagoon.'],
    ["a review's reply", buildReport({ targetType: 'review', content: { reply: 'Not true.' } }), 'Not true.'],
    ['a booking', buildReport({ targetType: 'booking' }), 'No-show'],
    ['a deleted author', buildReport({ content: { authorName: null, text: null } }), 'Deleted user'],
  ])('shows %s', async (_, stub, text) => {
    await renderReport(stub);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['remove_content', 'message', 'Remove this content', 'Remove for good'],
    ['remove_reply', 'review', 'Remove only the reply', 'Remove reply'],
    ['record_attendance', 'booking', 'Record that the rider came', 'Record attendance'],
    ['refund_deposit', 'booking', 'Refund the deposit', /Refund EGP\s1,200/],
  ])('sends %s for a %s after confirmation', async (resolution, targetType, optionLabel, confirmLabel) => {
    const { api } = await renderReport(buildReport({ targetType, content: { reply: 'Not true.' } }));

    await chooseAction(optionLabel);
    await pressControl(confirmLabel);

    expect(api.callFunction.mock.calls).toEqual([['resolveReport', { reportId: 'report-1', resolution, reason: '' }]]);
  });

  test('rejecting the provider requires a reason', async () => {
    await renderReport(buildReport());

    await chooseAction('Reject the professional');
    await pressControl('Reject and remove from search');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  test('sends the reason of a rejection', async () => {
    const { api } = await renderReport(buildReport());

    await chooseAction('Reject the professional');
    await typeText('Reason', 'Repeated spam.');
    await pressControl('Reject and remove from search');

    expect(api.callFunction).toHaveBeenCalledWith('resolveReport', {
      reportId: 'report-1',
      resolution: 'reject_provider',
      reason: 'Repeated spam.',
    });
  });

  test("offers no rejection for a rider's message", async () => {
    await renderReport(buildReport({ providerId: null }));

    await pressControl('Take action');

    expect(screen.queryByText('Reject the professional')).toBeNull();
  });

  test('shows why a dismissal was refused', async () => {
    await renderReport(buildReport(), { functions: { resolveReport: { reason: 'report_resolved' } } });

    await pressControl('Dismiss report');
    await pressControl('Dismiss');

    expect(screen.getByText('This report has already been resolved.')).toBeOnTheScreen();
  });

  test('a resolved report shows its outcome instead of the actions', async () => {
    await renderReport(buildReport({ status: 'resolved', resolution: 'remove_content' }));
    expect(screen.getByText('Content removed')).toBeOnTheScreen();
    expect(screen.queryByText('Take action')).toBeNull();
  });

  test.each(['Dismiss report', 'Take action'])('disables "%s" offline', async (name) => {
    await renderReport(buildReport(), { isOffline: true });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
