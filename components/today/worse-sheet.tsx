import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { Sheet } from '@/components/ui/sheet';
import { useWriteAction } from '@/hooks/use-write-action';
import { chooseLowEnergy, restToday, retractCheckIn } from '@/lib/plan/plan-actions';

type Props = {
  /** False when the plan is paused or finished, or today's session is done. */
  hasSession: boolean;
  onClose: () => void;
};

export function WorseSheet({ hasSession, onClose }: Props): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const rest = useWriteAction(restToday, onClose);
  const choose = useWriteAction(chooseLowEnergy, onClose);
  const retract = useWriteAction(retractCheckIn, onClose);
  return (
    <Sheet
      icon={Feather}
      tone="lowEnergy"
      title={t('worse.title')}
      message={t('worse.body')}
      onClose={onClose}
    >
      {hasSession ? (
        <>
          <LowEnergyTheme>
            <Button label={t('worse.rest')} onPress={() => rest.run()} />
            <Button
              variant="secondary"
              label={t('worse.lowEnergy')}
              onPress={() => choose.run(true)}
            />
          </LowEnergyTheme>
          <Button variant="neutral" label={t('worse.keep')} onPress={() => choose.run(false)} />
        </>
      ) : (
        <Button variant="neutral" label={t('common:close')} onPress={onClose} />
      )}
      <Button
        variant="text"
        size="compact"
        label={t('checkIn.change')}
        onPress={() => retract.run()}
      />
    </Sheet>
  );
}
