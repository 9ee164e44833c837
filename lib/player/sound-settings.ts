import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import type { Reader, Transaction } from '@/lib/database';

export type SoundSettings = { voice: boolean; tones: boolean; haptics: boolean };

export const DEFAULT_SOUND_SETTINGS: SoundSettings = { voice: true, tones: true, haptics: true };

const SOUND_SETTINGS: DeviceValue<SoundSettings> = {
  key: 'soundSettings',
  defaultValue: DEFAULT_SOUND_SETTINGS,
};

export function readSoundSettings(reader: Reader): Promise<SoundSettings> {
  return readDeviceValue(reader, SOUND_SETTINGS);
}

export async function toggleSoundSetting(
  transaction: Transaction,
  name: keyof SoundSettings,
): Promise<void> {
  const settings = await readSoundSettings(transaction);
  await writeDeviceValue(transaction, SOUND_SETTINGS, { ...settings, [name]: !settings[name] });
}
