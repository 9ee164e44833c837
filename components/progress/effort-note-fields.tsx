import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeadingRow } from '@/components/ui/heading-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';
import { EFFORT_LEVELS, type EffortNote, MAX_NOTE_LENGTH } from '@/lib/progress/effort-note';

type Props = { control: Control<EffortNote> };

export function EffortNoteFields({ control }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { field: effort } = useController({ control, name: 'effort' });
  const { field: note, fieldState: noteState } = useController({ control, name: 'note' });
  const { ref: noteRef, value: noteText, onChange: setNote } = note;
  return (
    <View style={styles.fields}>
      <View style={styles.effort}>
        <HeadingRow variant="label" title={t('effort.question')} detail={t('effort.optional')} />
        <View role="radiogroup" aria-label={t('effort.question')} style={styles.row}>
          {EFFORT_LEVELS.map((level) => {
            const isSelected = level === effort.value;
            return (
              <Touchable
                key={level}
                accessibilityRole="radio"
                aria-checked={isSelected}
                aria-label={`${level}, ${t(`effort.levels.level${level}`)}`}
                onPress={() => effort.onChange(isSelected ? null : level)}
                style={[styles.level, isSelected && styles.selectedLevel]}
              >
                <Text variant="heading" color={isSelected ? 'onAccent' : 'textPrimary'}>
                  {level}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <View aria-hidden style={styles.row}>
          <Text variant="footnote" style={styles.scaleStart}>
            {t('effort.levels.level1')}
          </Text>
          <Text variant="footnote" style={styles.scaleEnd}>
            {t('effort.levels.level5')}
          </Text>
        </View>
      </View>
      <TextField
        ref={noteRef}
        multiline
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        characterLimit={MAX_NOTE_LENGTH}
        error={noteState.error && t('note.tooLong', { limit: MAX_NOTE_LENGTH })}
        value={noteText}
        onChangeText={setNote}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fields: { gap: SPACING.md },
  effort: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  level: {
    flex: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedLevel: { borderColor: colors.accent, backgroundColor: colors.accent },
  scaleStart: { flex: 1 },
  scaleEnd: { flex: 1, textAlign: 'right' },
}));
