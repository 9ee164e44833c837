import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <Text>SettingsScreen</Text>
    </Screen>
  );
}
