import { Button, StyleSheet, View } from 'react-native';

export function PickerActions({ confirmLabel, cancelLabel, onConfirm, onCancel }) {
  return (
    <View style={styles.row}>
      <Button title={cancelLabel} onPress={onCancel} />
      <Button title={confirmLabel} onPress={onConfirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
