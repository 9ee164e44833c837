import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen>
      <Text>DeleteAccountScreen</Text>
    </Screen>
  );
}
