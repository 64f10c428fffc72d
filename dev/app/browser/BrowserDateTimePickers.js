import { useRef } from 'react';

import { Stack } from '../../../components/Stack';
import { PALETTES, RADII, SPACING, TYPOGRAPHY } from '../../../constants/theme';
import { PickerActions } from '../../../services/device/PickerActions';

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

function BrowserPicker({ type, isVisible, value, onConfirm, accessibilityLabel, isDark, ...actionProps }) {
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
        type={type}
        defaultValue={value}
        aria-label={accessibilityLabel}
        style={getInputStyle(isDark ? 'dark' : 'light')}
      />
      <PickerActions {...actionProps} onConfirm={confirmValue} />
    </Stack>
  );
}

export function BrowserTimePicker(props) {
  return <BrowserPicker {...props} type="time" />;
}

export function BrowserDatePicker(props) {
  return <BrowserPicker {...props} type="date" />;
}
