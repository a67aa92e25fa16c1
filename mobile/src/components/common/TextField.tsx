import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '../../theme/ThemeProvider';
import { fontFamily, RADIUS, SPACE, TYPE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column } from './Stack';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, onFocus, onBlur, ...rest }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.faint}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, focused && styles.focused, !!error && styles.invalid, style]}
        {...rest}
      />
      {(error ?? hint) && (
        <AppText role={error ? 'alert' : undefined} variant="small" tone={error ? 'bad' : 'faint'}>
          {error ?? hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: fontFamily(600),
    fontSize: TYPE.heading.fontSize,
    outlineColor: palette.accent,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.bad },
}));
