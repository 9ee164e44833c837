import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function PlayerScreen(): ReactElement {
  return (
    <Screen>
      <Text>PlayerScreen</Text>
    </Screen>
  );
}
