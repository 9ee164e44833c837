import Bone from 'lucide-react-native/icons/bone';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ChipGrid } from '@/components/ui/chip-grid';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePreferences } from '@/hooks/use-preferences';
import { useWriteAction } from '@/hooks/use-write-action';
import { formatJoints } from '@/lib/catalog/exclusion-text';
import { getExercise } from '@/lib/catalog/exercises';
import { type Joint, JOINTS } from '@/lib/catalog/types';
import { formatList } from '@/lib/format';
import { toggleSoreJoint } from '@/lib/plan/plan-actions';
import type { TodaySession } from '@/lib/plan/today-session';

type Props = { session: TodaySession; painfulJoints: Joint[]; onClose: () => void };

export function SoreJointsSheet({ session, painfulJoints, onClose }: Props): ReactElement {
  const { t } = useTranslation(['today', 'common', 'exercises']);
  const { locale } = usePreferences();
  const toggle = useWriteAction(toggleSoreJoint);
  const restoredNames = session.restoredExerciseIds.map((id) => t(getExercise(id).nameKey));

  return (
    <Sheet
      icon={Bone}
      title={t('options.sore')}
      message={t('sore.body')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <ChipGrid
        chips={JOINTS.filter((joint) => !painfulJoints.includes(joint)).map((joint) => ({
          label: t(`common:joints.${joint}`),
          selected: session.soreJoints.includes(joint),
          onPress: () => toggle.run(joint),
        }))}
      />
      {painfulJoints.length > 0 && (
        <Text variant="footnote" centered>
          {t('sore.alwaysLeftOut', { joints: formatJoints(painfulJoints, locale) })}
        </Text>
      )}
      {restoredNames.length > 0 && (
        <Banner
          icon={Info}
          message={t('sore.restored', { exercises: formatList(restoredNames, locale) })}
        />
      )}
    </Sheet>
  );
}
