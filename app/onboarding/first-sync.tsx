import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function FirstSyncScreen(): ReactElement {
  return (
    <Screen>
      <Text>FirstSyncScreen</Text>
    </Screen>
  );
}
