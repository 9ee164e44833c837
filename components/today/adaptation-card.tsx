import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { usePreferences } from '@/hooks/use-preferences';
import { useWriteAction } from '@/hooks/use-write-action';
import { parseLocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { answerCheckIn, dismissCard, overrideMinutes, pausePlan } from '@/lib/plan/plan-actions';
import type { TodayCard } from '@/lib/plan/today-card';

import { PromptCard } from './prompt-card';

const CHECK_IN_OPTIONS = [
  { answer: 'better', icon: ArrowUpRight },
  { answer: 'same', icon: ArrowRight },
  { answer: 'worse', icon: ArrowDownRight },
] as const;

function CardButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button variant="subtle" size="compact" style={styles.button} {...props} />;
}

type Props = { card: TodayCard; onAnsweredWorse: () => void };

export function AdaptationCard({ card, onAnsweredWorse }: Props): ReactElement {
  const { t } = useTranslation('today');
  const { locale } = usePreferences();
  const { isNarrow, isLargeText } = useLayout();
  const dismiss = useWriteAction(dismissCard);
  const override = useWriteAction(overrideMinutes);
  const pause = useWriteAction(pausePlan);
  const checkIn = useWriteAction(answerCheckIn, (answer) => {
    if (answer === 'worse') onAnsweredWorse();
  });
  const handleDismiss = (): void => dismiss.run(card);

  switch (card.kind) {
    case 'checkIn':
      return (
        <PromptCard
          title={
            card.earlierDate
              ? t('checkIn.earlierQuestion', {
                  day: formatDate(parseLocalDate(card.earlierDate), 'weekday', locale),
                })
              : t('checkIn.question')
          }
          onDismiss={handleDismiss}
        >
          {CHECK_IN_OPTIONS.map(({ answer, icon }) => (
            <CardButton
              key={answer}
              icon={isNarrow || isLargeText ? undefined : icon}
              label={t(`checkIn.${answer}`)}
              onPress={() => checkIn.run(answer)}
            />
          ))}
        </PromptCard>
      );
    case 'pauseSuggestion':
      return (
        <PromptCard
          icon={CirclePause}
          title={t('pauseSuggestion.title')}
          message={t('pauseSuggestion.body')}
          onDismiss={handleDismiss}
        >
          <CardButton label={t('pauseSuggestion.pause')} onPress={() => pause.run()} />
        </PromptCard>
      );
    case 'change':
      return (
        <PromptCard
          icon={Timer}
          title={t(`change.titles.${card.reason}`)}
          message={t(`change.reasons.${card.reason}`, { minutes: card.minutes })}
        >
          <CardButton label={t('change.accept')} onPress={handleDismiss} />
          <CardButton
            icon={Undo2}
            label={t('change.undo')}
            accessibilityLabel={t('change.undoLabel', { minutes: card.undoMinutes })}
            onPress={() => override.run(card.undoMinutes)}
          />
        </PromptCard>
      );
    case 'offer':
      return (
        <PromptCard
          icon={Sprout}
          title={t('offer.title')}
          message={t('offer.body', { minutes: card.currentMinutes })}
        >
          <CardButton
            variant="secondary"
            label={t('offer.keep')}
            onPress={() => override.run(card.currentMinutes)}
          />
          <CardButton
            label={t('offer.accept', { minutes: card.offeredMinutes })}
            onPress={() => override.run(card.offeredMinutes)}
          />
        </PromptCard>
      );
  }
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs, paddingHorizontal: SPACING.xs },
});
