import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function AuthenticationNavigator(): ReactElement {
  return (
    <Screen>
      <Text>AuthenticationNavigator</Text>
    </Screen>
  );
}
