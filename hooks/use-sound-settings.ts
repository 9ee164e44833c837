import { useDatabaseQuery } from '@/hooks/use-database-query';
import {
  DEFAULT_SOUND_SETTINGS,
  readSoundSettings,
  type SoundSettings,
} from '@/lib/player/sound-settings';

export function useSoundSettings(): SoundSettings {
  return useDatabaseQuery(['soundSettings'], readSoundSettings).data ?? DEFAULT_SOUND_SETTINGS;
}
