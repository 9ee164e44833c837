import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <Text>PrivacyScreen</Text>
    </Screen>
  );
}
