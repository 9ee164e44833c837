import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Feather from 'lucide-react-native/icons/feather';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useSessionController } from '@/hooks/use-player';
import { useRepeatGuard } from '@/hooks/use-repeat-guard';
import { switchToLowEnergy } from '@/lib/player/controls';
import { isLongEnoughToSave, type Session } from '@/lib/player/session';
import { roundToMinutes } from '@/lib/progress/minutes';

import { WarningSignsList } from './warning-signs-list';

type Props = { session: Session };

export function PauseSheet({ session }: Props): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { applyControl, end, resume } = useSessionController();
  const [showsWarningSigns, setShowsWarningSigns] = useState(false);
  const canSave = isLongEnoughToSave(session);
  const count = roundToMinutes(session.activeMs / 1000);

  function resumeWithLowEnergy(): void {
    resume();
    applyControl(switchToLowEnergy);
  }

  // One guard for both: a repeated tap on Back hits the scrim of the shorter sheet.
  const dismiss = useRepeatGuard(showsWarningSigns ? () => setShowsWarningSigns(false) : resume);

  if (showsWarningSigns) {
    return (
      <Sheet title={t('warningSigns.title')} onClose={dismiss}>
        <Button
          variant="neutral"
          size="compact"
          icon={ChevronLeft}
          label={t('common:back')}
          onPress={dismiss}
        />
        <WarningSignsList />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('paused.title')}
      message={canSave ? t('paused.message', { count }) : t('paused.shortMessage')}
      onClose={dismiss}
    >
      <Button size="player" icon={Play} iconFilled label={t('paused.resume')} onPress={resume} />
      {!session.lowEnergy && (
        <LowEnergyTheme>
          <Button
            variant="secondary"
            icon={Feather}
            label={t('paused.switchToLowEnergy')}
            onPress={resumeWithLowEnergy}
          />
        </LowEnergyTheme>
      )}
      <Button
        variant="neutral"
        label={t(canSave ? 'paused.endAndSave' : 'paused.endWithoutSaving')}
        onPress={end}
      />
      <Text variant="footnote" centered style={styles.caution}>
        {t('paused.caution')}
      </Text>
      <Button
        variant="text"
        size="compact"
        label={t('warningSigns.title')}
        onPress={() => setShowsWarningSigns(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ caution: { paddingHorizontal: SPACING.xl } });
