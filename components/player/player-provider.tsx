import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export function PlayerProvider({ children }: Props): ReactNode {
  return children;
}
