import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureThumbnail } from '@/components/figure/figure-thumbnail';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useAction } from '@/hooks/use-action';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';
import { getFeaturedExerciseId } from '@/lib/plan/featured-exercise';
import { storeSession } from '@/lib/player/checkpoint';
import { isLongEnoughToSave, type Session } from '@/lib/player/session';
import { roundToMinutes } from '@/lib/progress/minutes';

type Props = { session: Session };

export function InterruptedSessionCard({ session }: Props): ReactElement {
  const { t } = useTranslation('player');
  const { database } = useServices();
  const navigation = useRootNavigation();
  const { isLargeText } = useLayout();
  const canSave = isLongEnoughToSave(session);
  const count = roundToMinutes(session.activeMs / 1000);

  const endSession = useAction(async () => {
    const isStored = await database.write((transaction) => storeSession(transaction, session));
    if (isStored) navigation.navigate('Summary', { workoutId: session.workoutId });
  });

  return (
    <Card>
      <View style={styles.header}>
        {!isLargeText && (
          <FigureThumbnail
            exerciseId={getFeaturedExerciseId(session.content)}
            size={SIZES.playerControl}
          />
        )}
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {t('interrupted.title')}
          </Text>
          <Text>
            {canSave ? t('interrupted.message', { count }) : t('interrupted.shortMessage')}
          </Text>
        </View>
      </View>
      <Button
        icon={Play}
        iconFilled
        label={t('interrupted.resume')}
        onPress={() => navigation.navigate('Player', { kind: 'resume' })}
      />
      <Button
        variant="neutral"
        label={canSave ? t('interrupted.save', { count }) : t('interrupted.discard')}
        busy={endSession.isPending}
        onPress={endSession.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xxs },
});
