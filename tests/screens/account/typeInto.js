import { act, fireEvent, screen } from '@testing-library/react-native';

/** Sets a field's text and flushes the form's validation. */
export function typeInto(label, text) {
  return act(async () => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
}
