import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { PickerActions } from './PickerActions';

// The native pickers take a Date in the device's zone. This day has no clock change, so every time of day exists.
const TIME_REFERENCE_DATE = '2025-01-15';
// iOS has no is24Hour prop; the locale decides.
const IOS_24_HOUR_LOCALE = 'en-GB';

/** Uses the imperative API, because the library's component resets the dialog whenever a callback prop changes. */
function AndroidDialog({ mode, initialDate, onConfirm, onCancel, confirmLabel, cancelLabel }) {
  const handleValueChange = useEffectEvent((_, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onCancel());
  const getDialogOptions = useEffectEvent(() => ({
    value: initialDate,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      is24Hour: true,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosSpinner({ mode, initialDate, onConfirm, accessibilityLabel, isDark, ...actionProps }) {
  const [date, setDate] = useState(initialDate);

  return (
    <View>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={date}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
        locale={mode === 'time' ? IOS_24_HOUR_LOCALE : undefined}
        themeVariant={isDark ? 'dark' : 'light'}
        accessibilityLabel={accessibilityLabel}
        style={styles.spinner}
      />
      <PickerActions {...actionProps} onConfirm={() => onConfirm(date)} />
    </View>
  );
}

const PlatformPicker = Platform.select({ ios: IosSpinner, android: AndroidDialog });

/** `value` and the argument of `onConfirm` are `HH:mm`. */
export function TimePicker({ isVisible, value, onConfirm, ...pickerProps }) {
  if (!isVisible) return null;
  return (
    <PlatformPicker
      {...pickerProps}
      mode="time"
      initialDate={parseISO(`${TIME_REFERENCE_DATE}T${value}`)}
      onConfirm={(date) => onConfirm(lightFormat(date, 'HH:mm'))}
    />
  );
}

/** `value` and the argument of `onConfirm` are `YYYY-MM-DD`. An empty `value` opens the picker on today. */
export function DatePicker({ isVisible, value, onConfirm, ...pickerProps }) {
  if (!isVisible) return null;
  return (
    <PlatformPicker
      {...pickerProps}
      mode="date"
      initialDate={value ? parseISO(`${value}T12:00`) : new Date()}
      onConfirm={(date) => onConfirm(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
