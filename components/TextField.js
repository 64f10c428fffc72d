import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';

import { FONT_FAMILIES, RADII, SPACING, TYPOGRAPHY } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { FieldMessage } from './FieldMessage';
import { useScrollAboveKeyboard } from './FormScrollView';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { getLayoutEdge, getScriptEdge, getTextAlignmentStyle } from './textDirection';

/**
 * Other props, including `ref`, go to the TextInput. `characterLimit` shows a counter and, unlike `maxLength`, never
 * truncates pasted text. `isLtr` is for numbers, codes and email addresses.
 */
export function TextField({
  ref,
  label,
  value,
  error,
  hint,
  isSecure,
  isLtr,
  multiline,
  characterLimit,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const { t, isRtl, formatNumber } = useLocalization();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const fieldRef = useScrollAboveKeyboard(isFocused);
  useImperativeHandle(ref, () => inputRef.current);

  const scriptEdge = value && !isLtr && !isSecure ? getScriptEdge(value) : undefined;
  const alignmentStyle = getTextAlignmentStyle(scriptEdge ?? getLayoutEdge('start', isRtl));
  const validBorderColor = isFocused ? colors.primary : colors.border;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Stack ref={fieldRef} gap="xs" style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[
          styles.field,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        <Stack flex={1}>
          <Row gap="sm" justify="between">
            <Text variant="caption" color={isFocused ? 'primary' : 'textMuted'}>
              {label}
            </Text>
            {characterLimit ? (
              <Text
                variant="caption"
                color={value.length > characterLimit ? 'danger' : 'textMuted'}
                style={styles.counter}
              >
                {`${formatNumber(value.length)}/${formatNumber(characterLimit)}`}
              </Text>
            ) : null}
          </Row>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error || hint}
            value={value}
            multiline={multiline}
            secureTextEntry={isSecure && !isRevealed}
            autoCapitalize={isSecure || isLtr ? 'none' : 'sentences'}
            autoCorrect={!isSecure && !isLtr}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.textMuted}
            maxFontSizeMultiplier={2}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[
              styles.input,
              multiline && styles.multiline,
              { color: colors.text },
              alignmentStyle,
              isLtr && { writingDirection: 'ltr' },
              inputStyle,
            ]}
            {...inputProps}
          />
        </Stack>
        {isSecure ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textMuted"
            label={isRevealed ? t('components.hidePassword') : t('components.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        ) : null}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  input: {
    minHeight: 24,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPOGRAPHY.subheading.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, maxHeight: 200, paddingTop: SPACING.xs, textAlignVertical: 'top' },
  counter: { flexShrink: 0 },
  revealButton: { marginEnd: -SPACING.sm, marginVertical: -SPACING.xs },
});
