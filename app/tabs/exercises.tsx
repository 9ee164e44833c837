import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function ExercisesScreen(): ReactElement {
  return (
    <Screen>
      <Text>ExercisesScreen</Text>
    </Screen>
  );
}
