import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function RemindersRow(): ReactElement {
  const navigation = useRootNavigation();
  return <ListRow icon={Bell} title="Reminders" onPress={() => navigation.navigate('Reminders')} />;
}
