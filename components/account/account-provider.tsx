import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export function AccountProvider({ children }: Props): ReactNode {
  return children;
}
