import Music from 'lucide-react-native/icons/music';
import Speech from 'lucide-react-native/icons/speech';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useSoundSettings } from '@/hooks/use-sound-settings';
import { useWriteAction } from '@/hooks/use-write-action';
import { toggleSoundSetting } from '@/lib/player/sound-settings';

type Props = { title?: string };

const SWITCHES = [
  { name: 'voice', icon: Speech },
  { name: 'tones', icon: Music },
  { name: 'haptics', icon: Vibrate },
] as const;

export function SoundSettings({ title }: Props): ReactElement {
  const { t } = useTranslation('player');
  const settings = useSoundSettings();
  const toggleSetting = useWriteAction(toggleSoundSetting);
  return (
    <ListGroup title={title}>
      {SWITCHES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`sound.${name}`)}
          description={t(`sound.${name}Description`)}
          checked={settings[name]}
          onPress={() => toggleSetting.run(name)}
        />
      ))}
    </ListGroup>
  );
}
