import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function ShareSummaryScreen(): ReactElement {
  return (
    <Screen>
      <Text>ShareSummaryScreen</Text>
    </Screen>
  );
}
