import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function RemindersScreen(): ReactElement {
  return (
    <Screen>
      <Text>RemindersScreen</Text>
    </Screen>
  );
}
