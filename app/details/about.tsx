import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <Text>AboutScreen</Text>
    </Screen>
  );
}
