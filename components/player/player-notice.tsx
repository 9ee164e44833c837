import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';

const ICONS = {
  openFailed: CircleAlert,
  saveFailed: CircleAlert,
  outdated: CalendarCheck,
  tooShort: Timer,
  unavailable: CalendarCheck,
};

type Props = { kind: keyof typeof ICONS; onLeave: () => void; onRetry?: () => void };

/** Replaces the player when there is no session to show. */
export function PlayerNotice({ kind, onLeave, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  useAnnouncement(t(`${kind}.title`));
  return (
    <Screen
      footer={
        <>
          {onRetry && <Button label={t('common:tryAgain')} onPress={onRetry} />}
          <Button
            variant={onRetry ? 'text' : 'primary'}
            label={t(kind === 'saveFailed' ? 'saveFailed.later' : 'backToToday')}
            onPress={onLeave}
          />
        </>
      }
    >
      <EmptyState icon={ICONS[kind]} title={t(`${kind}.title`)} message={t(`${kind}.message`)} />
    </Screen>
  );
}
