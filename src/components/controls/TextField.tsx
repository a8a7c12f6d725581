import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_TEXT_LENGTH } from '../../features/storage/textGuards';
import { AppText } from '../text/AppText';
import { usePalette } from '../theme/PaletteProvider';
import { CONTROL_SIZE, CORNER_RADIUS, SPACING } from '../theme/tokens';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  /** Replaces `hint` and marks the field. */
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, ...inputProps }: Props): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accent : palette.outline;
  const borderColor = errorMessage ? palette.errorText : validBorderColor;
  const message = errorMessage ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="heading" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.accent}
        maxLength={MAX_TEXT_LENGTH}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: palette.label, backgroundColor: palette.button, borderColor }]}
      />
      {message !== undefined && (
        <AppText variant="caption" color={errorMessage ? 'errorText' : 'secondaryText'} aria-live="polite">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: CONTROL_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS.control,
    fontSize: 17,
  },
});
