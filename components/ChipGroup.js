import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Chip } from './Chip';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** `options` are `{ value, label }`. With `isMultiple`, `value` is an array. */
export function ChipGroup({ label, options, value, onChange, isMultiple, disabled, error }) {
  const selectedValues = isMultiple ? value : [value];

  function selectValue(optionValue) {
    if (!isMultiple) onChange(optionValue);
    else if (value.includes(optionValue)) onChange(value.filter((selectedValue) => selectedValue !== optionValue));
    else onChange([...value, optionValue]);
  }

  return (
    <Stack gap="xs">
      {label ? <Text variant="subheading">{label}</Text> : null}
      <Row role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} isWrapping style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            disabled={disabled}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Row>
      <FieldMessage error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  options: { columnGap: SPACING.sm },
});
