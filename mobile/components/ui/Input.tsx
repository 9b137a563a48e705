import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, radius, size, space } from '@/constants/theme';
import { makeStyles, useTheme } from '@/lib/hooks/ui/useTheme';

interface InputProps extends TextInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bare box behind text fields and the search box. */
export function Input({
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        cursorColor={colors.ink}
        maxFontSizeMultiplier={2}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  pressed: { backgroundColor: colors.surface },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    // Mobile Safari zooms the page into any smaller input.
    fontSize: 16,
    includeFontPadding: false,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
}));
