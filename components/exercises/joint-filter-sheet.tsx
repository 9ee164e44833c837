import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { type Joint, JOINTS } from '@/lib/catalog/types';

type Props = {
  selectedJoint: Joint | undefined;
  onSelect: (joint: Joint | undefined) => void;
  onClose: () => void;
};

export function JointFilterSheet({ selectedJoint, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { isLargeText } = useLayout();
  return (
    <Sheet
      title={t('filters.jointTitle')}
      message={t('filters.jointBody')}
      onClose={onClose}
      footer={<Button variant="neutral" label={t('common:close')} onPress={onClose} />}
    >
      <View role="radiogroup" style={styles.chips}>
        {[...JOINTS, undefined].map((joint) => (
          <Chip
            key={joint ?? 'any'}
            role="radio"
            label={joint ? t(`common:joints.${joint}`) : t('filters.anyJoint')}
            selected={joint === selectedJoint}
            onPress={() => onSelect(joint)}
            style={isLargeText ? styles.fullRowChip : styles.chip}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: { flexGrow: 1, flexBasis: '45%' },
  fullRowChip: { width: '100%' },
});
