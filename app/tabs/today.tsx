import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function TodayScreen(): ReactElement {
  return (
    <Screen>
      <Text>TodayScreen</Text>
    </Screen>
  );
}
