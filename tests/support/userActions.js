import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control and flushes the asynchronous updates that follow. */
export async function pressControl(name, role = 'button') {
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
}

/** Sets a field's text and flushes the form's validation. */
export async function typeText(label, text) {
  await act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));
}
