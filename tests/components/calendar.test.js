import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { DateRangeField, MonthCalendar } from '../../components';
import { renderComponent } from './renderComponent';

function getMarchDay(day) {
  return screen.getByLabelText(new RegExp(`day,? ${day} March$`));
}

function ControlledRangeField() {
  const [range, setRange] = useState(null);
  return <DateRangeField today="2027-03-10" value={range} onChange={setRange} />;
}

test('pressing a day reports its date string', async () => {
  const onSelectDate = jest.fn();
  await renderComponent(<MonthCalendar month="2027-03" onSelectDate={onSelectDate} />);

  fireEvent.press(getMarchDay(1));

  expect(onSelectDate).toHaveBeenCalledWith('2027-03-01');
});

test('days and months before minDate are disabled', async () => {
  await renderComponent(<MonthCalendar month="2027-03" minDate="2027-03-10" />);

  expect(getMarchDay(9)).toBeDisabled();
  expect(getMarchDay(10)).toBeEnabled();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('a mark with isDisabled disables only its day', async () => {
  await renderComponent(<MonthCalendar month="2027-03" marks={{ '2027-03-15': { isDisabled: true } }} />);

  expect(getMarchDay(15)).toBeDisabled();
  expect(getMarchDay(16)).toBeEnabled();
});

test('Next month in December reports January of the next year', async () => {
  const onMonthChange = jest.fn();
  await renderComponent(<MonthCalendar month="2027-12" onMonthChange={onMonthChange} />);

  fireEvent.press(screen.getByLabelText('Next month'));

  expect(onMonthChange).toHaveBeenCalledWith('2028-01');
});

test('the month name follows the locale', async () => {
  await renderComponent(<MonthCalendar month="2027-03" />, { locale: 'de' });

  expect(screen.getByText('März 2027')).toBeOnTheScreen();
});

test.each([
  [[15, 21], '15 Mar – 21 Mar'],
  [[21, 15, 17], '15 Mar – 17 Mar'],
])('pressing days %j in a DateRangeField selects %s', async (days, expectedText) => {
  await renderComponent(<ControlledRangeField />);
  fireEvent.press(screen.getByRole('button', { name: 'Choose dates' }));

  days.forEach((day) => fireEvent.press(getMarchDay(day)));

  expect(await screen.findByRole('button', { name: expectedText })).toBeCollapsed();
});
