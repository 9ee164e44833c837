import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function WorkoutScreen(): ReactElement {
  return (
    <Screen>
      <Text>WorkoutScreen</Text>
    </Screen>
  );
}
