import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import type { TimeOfDay } from '@/lib/reminders/time';

type Props = { time: TimeOfDay; onChange: (time: TimeOfDay) => void; onClose: () => void };

/** The content of a sheet. `onChange` is called only when the user confirms. */
export function InlineTimePicker({ time, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { timePicker } = useServices();
  const [draftTime, setDraftTime] = useState(time);

  function confirmTime(): void {
    onChange(draftTime);
    onClose();
  }

  return (
    <>
      <View style={styles.picker}>
        {timePicker.kind === 'inline' && (
          <timePicker.View time={draftTime} onChange={setDraftTime} />
        )}
      </View>
      <Button label={t('done')} onPress={confirmTime} />
      <Button variant="neutral" label={t('cancel')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
