import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control and flushes the promises that the press starts. */
export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}
