import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { ActionFailureBanner } from '@/components/ui/action-failure-banner';
import { ActionFailureContext } from '@/hooks/use-action';

type Props = { children: ReactNode };

export function ActionFailureProvider({ children }: Props): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const failure = useMemo(() => ({ isVisible, setIsVisible }), [isVisible]);
  return (
    <ActionFailureContext value={failure}>
      {children}
      <ActionFailureBanner />
    </ActionFailureContext>
  );
}
