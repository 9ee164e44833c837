import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export function ReminderProvider({ children }: Props): ReactNode {
  return children;
}
