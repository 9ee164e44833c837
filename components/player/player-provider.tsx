import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { SessionControllerContext } from '@/hooks/use-player';
import { usePreferences } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { useSoundSettings } from '@/hooks/use-sound-settings';
import { createSessionController } from '@/lib/player/session-controller';

type Props = { children: ReactNode };

export function PlayerProvider({ children }: Props): ReactElement {
  const services = useServices();
  const { locale } = usePreferences();
  const soundSettings = useSoundSettings();
  const [controller] = useState(() => createSessionController(services));

  useEffect(() => controller.cleanUpAfterTermination(), [controller]);
  useEffect(() => {
    controller.setCueOptions({ ...soundSettings, locale });
  }, [controller, soundSettings, locale]);

  return <SessionControllerContext value={controller}>{children}</SessionControllerContext>;
}
