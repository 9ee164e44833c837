import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ChipGrid } from '@/components/ui/chip-grid';
import { Sheet } from '@/components/ui/sheet';
import { type Joint, JOINTS } from '@/lib/catalog/types';

type Props = {
  selectedJoint: Joint | undefined;
  onSelect: (joint: Joint | undefined) => void;
  onClose: () => void;
};

export function JointFilterSheet({ selectedJoint, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  return (
    <Sheet
      title={t('filters.jointTitle')}
      message={t('filters.jointBody')}
      onClose={onClose}
      footer={<Button variant="neutral" label={t('common:close')} onPress={onClose} />}
    >
      <ChipGrid
        role="radiogroup"
        chips={[...JOINTS, undefined].map((joint) => ({
          role: 'radio',
          label: joint ? t(`common:joints.${joint}`) : t('filters.anyJoint'),
          selected: joint === selectedJoint,
          onPress: () => onSelect(joint),
        }))}
      />
    </Sheet>
  );
}
