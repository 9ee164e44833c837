import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function SummaryScreen(): ReactElement {
  return (
    <Screen>
      <Text>SummaryScreen</Text>
    </Screen>
  );
}
