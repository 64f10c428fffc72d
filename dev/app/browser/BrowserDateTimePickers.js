import { useRef } from 'react';

import { Stack } from '../../../components/Stack';
import { PALETTES, RADII, SPACING, TYPOGRAPHY } from '../../../constants/theme';
import { PickerActions } from '../../../services/device/PickerActions';

// An input of type time follows the browser's locale, which may use the 12-hour clock.
const TIME_INPUT_PROPS = { pattern: '([01][0-9]|2[0-3]):[0-5][0-9]', placeholder: 'HH:MM', title: 'HH:MM' };

function getInputStyle(colorScheme) {
  const colors = PALETTES[colorScheme];
  const { fontFamily, fontSize } = TYPOGRAPHY.subheading;
  return {
    colorScheme,
    padding: SPACING.md,
    border: `1px solid ${colors.primary}`,
    borderRadius: RADII.field,
    background: colors.surface,
    color: colors.text,
    fontFamily,
    fontSize,
  };
}

function BrowserPicker({ inputProps, isVisible, value, onConfirm, accessibilityLabel, isDark, ...actionProps }) {
  const inputRef = useRef(null);

  function confirmValue() {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  }

  if (!isVisible) return null;
  return (
    <Stack gap="sm">
      <input
        ref={inputRef}
        required
        {...inputProps}
        defaultValue={value}
        aria-label={accessibilityLabel}
        style={getInputStyle(isDark ? 'dark' : 'light')}
      />
      <PickerActions {...actionProps} onConfirm={confirmValue} />
    </Stack>
  );
}

export function BrowserTimePicker(props) {
  return <BrowserPicker {...props} inputProps={TIME_INPUT_PROPS} />;
}

export function BrowserDatePicker(props) {
  return <BrowserPicker {...props} inputProps={{ type: 'date' }} />;
}
