import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function PlanPreviewScreen(): ReactElement {
  return (
    <Screen>
      <Text>PlanPreviewScreen</Text>
    </Screen>
  );
}
