import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function ExerciseScreen(): ReactElement {
  return (
    <Screen>
      <Text>ExerciseScreen</Text>
    </Screen>
  );
}
