import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconGlyph } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useAccount, useOwner } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { type SyncStatus, useSyncStatus } from '@/hooks/use-sync-status';

import { useFormatChanges } from './use-format-changes';

const AGE_UNITS = [
  ['daysAgo', millisecondsInDay],
  ['hoursAgo', millisecondsInHour],
  ['minutesAgo', millisecondsInMinute],
] as const;

function formatLastSync(t: TFunction<'account'>, syncedAtMs: number | null, now: Date): string {
  if (syncedAtMs === null) return t('sync.never');
  const ageMs = now.getTime() - syncedAtMs;
  const unit = AGE_UNITS.find(([, unitMs]) => ageMs >= unitMs);
  return unit ? t(`sync.${unit[0]}`, { count: Math.floor(ageMs / unit[1]) }) : t('sync.justNow');
}

function getIcon({ isOnline, hasFailed, rejected, waiting }: SyncStatus): IconGlyph {
  if (!isOnline) return CloudOff;
  if (hasFailed || rejected.length > 0) return CloudAlert;
  return waiting.length > 0 ? CloudUpload : CloudCheck;
}

/** The address and the state of its sync. A tap syncs at once. */
export function SyncRow(): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();
  const email = useOwner()?.email ?? '';
  const now = useNow();
  const formatChanges = useFormatChanges();
  const status = useSyncStatus();
  const { isOnline, hasFailed, lastSyncedAtMs, rejected, waiting } = status;

  const lastSync = formatLastSync(t, lastSyncedAtMs, now);
  const lines = [
    isOnline ? lastSync : t('sync.offline', { lastSync }),
    isOnline && hasFailed && t('sync.unreachable'),
    waiting.length > 0 && t('sync.waiting', { changes: formatChanges(waiting) }),
    rejected.length > 0 && t('sync.rejected', { changes: formatChanges(rejected) }),
  ].filter(Boolean);

  return (
    <ListRow
      hideChevron
      icon={getIcon(status)}
      tone={!isOnline || hasFailed || rejected.length > 0 ? 'warning' : 'accent'}
      title={email}
      description={lines.join('\n')}
      accessibilityLabel={[email, ...lines, t('sync.now')].join(', ')}
      onPress={account.syncNow}
    />
  );
}
