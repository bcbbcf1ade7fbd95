import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { COLORS } from '../../constants/colors';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/fonts';
import { RADII, SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

/** A controlled `value` or a `maxLength` disturbs kana composition. Change the `key` to replace the text. */
interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  label: string;
  /** Uses `label` only for accessibility. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string | null;
  /** A control inside the right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled input. A multiline one looks like note paper. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  accessory,
  defaultValue,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  // React Native sends a changed `defaultValue` to the native input, which disturbs composition, so it stays fixed.
  // iOS restores it when the font scale changes, so the input then remounts with the typed text.
  const [typedText, setTypedText] = useState(defaultValue);
  const [mounted, setMounted] = useState({ fontScale, text: defaultValue });
  if (mounted.fontScale !== fontScale) {
    setMounted({ fontScale, text: typedText });
  }
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <SectionLabel label={label} hint={hint} />}
      <View
        style={[
          styles.frame,
          inputProps.multiline && styles.memoFrame,
          isFocused && styles.focusedFrame,
          !!errorMessage && styles.invalidFrame,
        ]}
      >
        <TextInput
          key={mounted.fontScale}
          aria-label={label}
          defaultValue={mounted.text}
          onChangeText={(text) => {
            setTypedText(text);
            onChangeText?.(text);
          }}
          autoCapitalize="none"
          placeholderTextColor={COLORS.placeholder}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.memoInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <AppText variant="caption" color={COLORS.error}>
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
  memoFrame: { backgroundColor: COLORS.memoSurface, borderColor: COLORS.memoOutline },
  focusedFrame: { borderColor: COLORS.primary },
  invalidFrame: { borderColor: COLORS.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACING.md,
    fontFamily: FONT_FAMILIES.body,
    fontSize: TEXT_STYLES.bodyLarge.fontSize,
    color: COLORS.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  memoInput: { ...TEXT_STYLES.body, minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
