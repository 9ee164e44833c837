import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OptionRow } from '@/components/ui/option-row';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/design-tokens';
import { useAnswerField } from '@/hooks/use-questionnaire-form';
import { CONDITIONS } from '@/lib/catalog/types';
import { MAX_OTHER_CONDITION_LENGTH } from '@/lib/questionnaire/schema';
import { toggleChoice } from '@/lib/questionnaire/steps';

import { StatusLine } from './status-line';

/** Below this window width, condition names do not fit in half a row. */
const TWO_COLUMN_MIN_WIDTH = 370;
/** The last option has a row to itself, which the longest name needs. */
const OPTIONS = [
  ...CONDITIONS.filter((condition) => condition !== 'hypermobility'),
  'hypermobility',
] as const;

export function ConditionsStep(): ReactElement {
  const { t } = useTranslation(['questionnaire', 'common']);
  const { width, fontScale } = useWindowDimensions();
  const conditions = useAnswerField('conditions');
  const { value, setValue, isInvalid, inputRef } = useAnswerField('otherCondition');
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  return (
    <>
      {/* One column scrolls, and can end at the footer as if it were complete. */}
      {!hasTwoColumns && (
        <StatusLine icon={ArrowDown} text={t('conditions.listHint', { total: OPTIONS.length })} />
      )}
      <View style={styles.options}>
        {OPTIONS.map((condition) => (
          <OptionRow
            key={condition}
            kind="checkbox"
            label={t(`common:conditions.${condition}`)}
            selected={conditions.value.includes(condition)}
            onPress={() =>
              conditions.setValue(toggleChoice(CONDITIONS, conditions.value, condition))
            }
            style={hasTwoColumns ? styles.halfRow : styles.fullRow}
          />
        ))}
      </View>
      <TextField
        ref={inputRef}
        label={t('conditions.other')}
        value={value}
        onChangeText={setValue}
        characterLimit={MAX_OTHER_CONDITION_LENGTH}
        enterKeyHint="done"
        error={
          isInvalid
            ? t('conditions.otherTooLong', { count: MAX_OTHER_CONDITION_LENGTH })
            : undefined
        }
      />
      <StatusLine icon={Lock} text={t('privacy')} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  halfRow: { flexBasis: '45%', flexGrow: 1, gap: SPACING.xs, paddingRight: 0 },
  fullRow: { width: '100%' },
});
