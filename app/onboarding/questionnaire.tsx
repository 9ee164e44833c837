import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function QuestionnaireScreen(): ReactElement {
  return (
    <Screen>
      <Text>QuestionnaireScreen</Text>
    </Screen>
  );
}
