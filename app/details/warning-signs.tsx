import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function WarningSignsScreen(): ReactElement {
  return (
    <Screen>
      <Text>WarningSignsScreen</Text>
    </Screen>
  );
}
