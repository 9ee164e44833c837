import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function ProgressScreen(): ReactElement {
  return (
    <Screen>
      <Text>ProgressScreen</Text>
    </Screen>
  );
}
