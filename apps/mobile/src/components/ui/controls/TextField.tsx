import { useState, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, RADII, SPACING } from '../../../constants/layout';
import { TYPOGRAPHY } from '../../../constants/typography';
import { createStylesHook, useColors } from '../../../hooks/use-theme';
import { AppText } from '../AppText';
import { Column } from '../Column';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown below the field when there is no `error`. */
  hint?: string;
  ref?: Ref<TextInputInstance>;
}

/** Inside a sheet, use `SheetTextField`. */
export function TextField({ label, error, hint, onFocus, onBlur, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <AppText variant="secondaryStrong" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
        {...props}
      />
      {error ? (
        <AppText variant="secondary" color="veryHigh" role="alert">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.cardTitle.fontSize,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.tones.none.fill,
    backgroundColor: colors.card,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * BUTTON_HEIGHT, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.tones.veryHigh.fill, outlineColor: colors.tones.veryHigh.fill },
}));
