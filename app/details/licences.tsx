import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function LicencesScreen(): ReactElement {
  return (
    <Screen>
      <Text>LicencesScreen</Text>
    </Screen>
  );
}
