import { useRef } from 'react';
import { View } from 'react-native';

import { PickerActions } from '../../../services/device/PickerActions';

const INPUT_STYLE = { padding: 14, border: '1px solid', borderRadius: 12, font: '20px Rubik_500Medium' };

function BrowserPicker({ type, isVisible, value, onConfirm, accessibilityLabel, isDark, ...actionProps }) {
  const inputRef = useRef(null);

  function confirmValue() {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  }

  if (!isVisible) return null;
  return (
    <View>
      <input
        ref={inputRef}
        required
        type={type}
        defaultValue={value}
        aria-label={accessibilityLabel}
        style={{ ...INPUT_STYLE, colorScheme: isDark ? 'dark' : 'light' }}
      />
      <PickerActions {...actionProps} onConfirm={confirmValue} />
    </View>
  );
}

export function BrowserTimePicker(props) {
  return <BrowserPicker {...props} type="time" />;
}

export function BrowserDatePicker(props) {
  return <BrowserPicker {...props} type="date" />;
}
