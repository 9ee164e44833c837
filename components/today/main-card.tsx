import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { RADII } from '@/constants/design-tokens';
import { useDayNames } from '@/hooks/use-day-names';
import type { Today } from '@/hooks/use-today';
import { SESSION_COUNT } from '@/lib/plan/ramp';

import { FinishedCard } from './finished-card';
import { SessionHero } from './session-hero';
import { StatusCard } from './status-card';
import { ThumbnailRow } from './thumbnail-row';

type Props = {
  today: Today;
  /** Without it, the thumbnails are left out, because the screen lists the exercises itself. */
  onOpenExercises?: () => void;
};

export function MainCard({ today: { view, day, session }, onOpenExercises }: Props): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const dayNames = useDayNames(view.nextSession?.scheduledDate ?? view.today, view.today);

  if (day.kind === 'finished') return <FinishedCard view={view} />;
  const { index } = day.session;
  if (day.kind === 'paused') {
    return (
      <StatusCard tone="rest" title={t('paused.title')} message={t('paused.body', { index })} />
    );
  }
  if (!session) return <StatusCard title={t('done.title')} message={t('done.body', dayNames)} />;

  const caption =
    day.kind === 'due'
      ? t('common:sessionOfTotal', { index, total: SESSION_COUNT })
      : t('next', dayNames);
  return (
    <Card flush style={styles.card}>
      <SessionHero caption={caption} content={session.content} />
      {onOpenExercises && <ThumbnailRow items={session.content.items} onPress={onOpenExercises} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.primaryCard },
});
