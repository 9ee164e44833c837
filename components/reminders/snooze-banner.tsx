import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { BannerOverlay } from '@/components/ui/banner-overlay';
import { Button } from '@/components/ui/button';
import { RADII } from '@/constants/design-tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTimeFormat } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import { createStylesHook } from '@/hooks/use-theme';
import { formatTime } from '@/lib/format';

type Props = { snoozedUntil: Date; onClose: () => void };

/** Not a `Sheet`: the user may have left one open, and iOS presents one modal at a time. */
export function SnoozeBanner({ snoozedUntil, onClose }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const { appLifecycle } = useServices();
  const { uses24HourClock } = useTimeFormat();
  const message = t('snoozed.body', { time: formatTime(snoozedUntil, uses24HourClock) });
  useAnnouncement(message);

  // The time may have passed when the user returns.
  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (!isForeground) onClose();
      }),
    [appLifecycle, onClose],
  );

  return (
    <BannerOverlay>
      <View style={styles.outline}>
        <Banner tone="info" icon={AlarmClock} title={t('snoozed.title')} message={message}>
          <Button variant="neutral" size="compact" label={t('snoozed.confirm')} onPress={onClose} />
        </Banner>
      </View>
    </BannerOverlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The banner has the colour of Today's card, which it overlaps.
  outline: {
    borderRadius: RADII.button,
    boxShadow: `0 0 0 2px ${colors.accent}`,
  },
}));
