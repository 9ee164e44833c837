import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useAction } from '@/hooks/use-action';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServices } from '@/hooks/use-services';
import { useWriteAction } from '@/hooks/use-write-action';
import type { HealthAccess } from '@/lib/health/health-store';
import {
  disableHealthExport,
  enableHealthExport,
  isExportActive,
  readHealthSettings,
} from '@/lib/health/settings';

import { HealthAccessSheet, type HealthAccessProblem } from './health-access-sheet';

export function HealthStoreRow(): ReactElement {
  const { t } = useTranslation('health');
  const { appLifecycle, database, healthStore } = useServices();
  const { data: settings } = useDatabaseQuery(['healthSettings'], readHealthSettings);
  const [problem, setProblem] = useState<HealthAccessProblem | null>(null);

  async function applyAccess(access: HealthAccess): Promise<void> {
    await enableHealthExport(database, access);
    setProblem(access === 'granted' ? null : access);
  }

  const enable = useAction(async () => applyAccess(await healthStore.requestPermission()));
  const recheckAccess = useAction(async () => applyAccess(await healthStore.getAccess()));
  const disable = useWriteAction(disableHealthExport);

  // The user returns from the store's settings or its download page while the sheet is open.
  const handleForeground = useEffectEvent(() => {
    // On Android, the permission prompt itself takes the app out of the foreground.
    if (enable.isPending) return;
    if (problem === 'denied') recheckAccess.run();
    if (problem === 'installRequired') enable.run();
  });
  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (isForeground) handleForeground();
      }),
    [appLifecycle],
  );

  const isActive = settings !== undefined && isExportActive(settings);
  const needsAccess = settings?.enabled === true && !isActive;

  function toggleExport(): void {
    if (enable.isPending) return;
    if (isActive) disable.run();
    else enable.run();
  }

  return (
    <>
      <ListRow
        icon={Heart}
        title={t('title')}
        description={needsAccess ? t('needsAccess') : undefined}
        checked={isActive}
        onPress={toggleExport}
      />
      {problem && <HealthAccessSheet problem={problem} onClose={() => setProblem(null)} />}
    </>
  );
}
