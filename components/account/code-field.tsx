import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Text } from '@/components/ui/text';
import { LARGE_TEXT_SCALE, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { CODE_LENGTH, parseCode } from '@/lib/account/credentials';

type Props = { code: string; error: string | undefined; onChange: (code: string) => void };

/** One input over six boxes, so that paste, autofill and screen readers use a plain field. */
export function CodeField({ code, error, onChange }: Props): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? code.length : null;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_unused, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === CODE_LENGTH / 2 && styles.groupStart,
                index === activeIndex && styles.activeBox,
                Boolean(error) && styles.errorBox,
              ]}
            >
              {index === activeIndex ? (
                <View style={styles.caret} />
              ) : (
                <Text variant="title" tabular maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
                  {code[index]}
                </Text>
              )}
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('checkEmail.codeLabel')}
          value={code}
          onChangeText={(text) => onChange(parseCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // The text is invisible, so a tap must not move the insertion point into it.
          selection={{ start: code.length, end: code.length }}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance={scheme}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  boxes: { flexDirection: 'row', gap: SPACING.xs },
  box: {
    flex: 1,
    minHeight: SIZES.playerControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  groupStart: { marginLeft: SPACING.xs },
  activeBox: { borderWidth: 2, borderColor: colors.accentGraphic },
  errorBox: { borderWidth: 2, borderColor: colors.danger },
  caret: { width: 2, height: SIZES.icon, backgroundColor: colors.accentGraphic },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
}));
