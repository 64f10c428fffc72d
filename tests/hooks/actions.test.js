import { act } from '@testing-library/react-native';
import { object, string } from 'yup';

import { signUpSchema } from '../../functions/domain/schemas/accounts';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { renderAppHook } from './renderAppHook';

describe('useAction', () => {
  const renderAction = (performAction) => renderAppHook(() => useAction(performAction));

  test('is running until the action settles', async () => {
    let resolveAction;
    const { result } = renderAction(() => new Promise((resolve) => (resolveAction = resolve)));

    act(() => void result.current.run());
    expect(result.current.isRunning).toBe(true);

    await act(async () => resolveAction());
    expect(result.current).toMatchObject({ isRunning: false, error: null });
  });

  test('runs once for two calls that arrive before the next render', async () => {
    const performAction = jest.fn();
    const { run } = renderAction(performAction).result.current;

    await act(() => Promise.all([run('first'), run('second')]));

    expect(performAction.mock.calls).toEqual([['first']]);
  });

  test.each([
    [{ reason: 'too_many_riders', details: { limit: 4 } }, 'The most riders this lesson takes is 4.'],
    [{ reason: 'invalid_input', details: { code: 'maxLength', limit: 80 } }, 'Use at most 80 characters.'],
    [{ reason: 'reason_of_a_newer_server' }, 'Something went wrong. Check your connection and try again.'],
    [new TypeError('booking is undefined'), 'Something went wrong. Check your connection and try again.'],
  ])('translates the failure %p instead of rejecting', async (error, errorMessage) => {
    const { result } = renderAction(() => Promise.reject(error));

    await act(() => result.current.run());

    expect(result.current).toMatchObject({ isRunning: false, error, errorMessage });
  });

  test.each(['run', 'clearError'])('%s clears the previous failure', async (methodName) => {
    const { result } = renderAction(jest.fn().mockRejectedValueOnce({ reason: 'offline' }));
    await act(() => result.current.run());

    await act(async () => result.current[methodName]());

    expect(result.current).toMatchObject({ error: null, errorMessage: null });
  });

  test('has a disabledReason only while offline', () => {
    const { result, device } = renderAction(jest.fn());
    expect(result.current.disabledReason).toBeNull();

    act(() => device.network.setConnected(false));

    expect(result.current.disabledReason).toBe('You need a connection for this.');
  });
});

describe('useForm', () => {
  const VALID_VALUES = { role: 'rider', name: 'Lena Vogel', email: 'lena@example.com', password: 'north-wind' };

  function renderForm({ schema = signUpSchema, initialValues = VALID_VALUES, onSubmit = jest.fn() } = {}) {
    const { result } = renderAppHook(() => useForm({ schema, initialValues, onSubmit }));
    return {
      result,
      onSubmit,
      enterText: (name, text) => act(() => result.current.getTextFieldProps(name).onChangeText(text)),
      submitForm: () => act(() => result.current.submitForm()),
    };
  }

  test("shows a field's error only once the field has lost focus", async () => {
    const { result, enterText } = renderForm();

    await enterText('password', 'wind');
    expect(result.current.getTextFieldProps('password').error).toBeUndefined();

    await act(() => result.current.getTextFieldProps('password').onBlur());
    expect(result.current.getTextFieldProps('password').error).toBe('Use at least 8 characters.');
  });

  test('shows the first error of every invalid field instead of submitting', async () => {
    const { result, onSubmit, submitForm } = renderForm({
      initialValues: { ...VALID_VALUES, role: null, password: '' },
    });

    await submitForm();

    expect(result.current.getChoiceProps('role').error).toBe('This is required.');
    expect(result.current.getFieldError('password')).toBe('This is required.');
    expect(result.current.hasSubmittedErrors).toBe(true);
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('shows the error of a nested field', async () => {
    const schema = object({ meetingPoint: object({ note: string().max(5) }) });
    const { result, submitForm } = renderForm({ schema, initialValues: { meetingPoint: { note: 'North beach' } } });

    await submitForm();

    expect(result.current.getFieldError('meetingPoint.note')).toBe('Use at most 5 characters.');
  });

  test('removes an error as soon as the field is corrected', async () => {
    const { result, enterText, submitForm } = renderForm({ initialValues: { ...VALID_VALUES, email: 'lena' } });
    await submitForm();

    await enterText('email', 'lena@example.com');

    expect(result.current.getFieldError('email')).toBeUndefined();
    expect(result.current.hasSubmittedErrors).toBe(false);
  });

  test('submits the normalised values of the fields in the schema', async () => {
    const initialValues = { ...VALID_VALUES, email: 'Lena@Example.com ', isExpanded: true };
    const { onSubmit, submitForm } = renderForm({ initialValues });

    await submitForm();

    expect(onSubmit.mock.calls).toEqual([[VALID_VALUES]]);
  });

  test('keeps the typed text after a failed submission', async () => {
    const { result, enterText, submitForm } = renderForm({ onSubmit: () => Promise.reject({ reason: 'offline' }) });
    await enterText('name', 'Lena V.');

    await submitForm();

    expect(result.current).toMatchObject({
      values: { name: 'Lena V.' },
      isDirty: true,
      submission: { errorMessage: 'We could not reach Bahari. Check your connection and try again.' },
    });
  });
});
