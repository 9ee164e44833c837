import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TEXT_STYLES } from '@/constants/design-tokens';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { countCodePoints } from '@/lib/format';

import { FieldError } from './field-error';
import { Text } from './text';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter of code points. Longer text is kept, for the form's schema to refuse. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  characterLimit,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(inputProps.value ?? '');
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labelRow}>
          <Text aria-hidden variant="label" style={styles.label}>
            {label}
          </Text>
          {characterLimit !== undefined && (
            <Text
              variant="footnote"
              tabular
              color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
            >
              {characterCount} / {characterLimit}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.box, Boolean(leading) && styles.boxWithLeading]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentGraphic}
          keyboardAppearance={scheme}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
        {(isFocused || Boolean(error)) && (
          <View style={[styles.outline, Boolean(error) && styles.errorOutline]} />
        )}
      </View>
      {hint !== undefined && !error && <Text variant="footnote">{hint}</Text>}
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  boxWithLeading: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: SPACING.md,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: SIZES.target * 2, paddingVertical: SPACING.sm, textAlignVertical: 'top' },
  outline: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.input,
    borderWidth: 2,
    borderColor: colors.accentGraphic,
    pointerEvents: 'none',
  },
  errorOutline: { borderColor: colors.danger },
}));
