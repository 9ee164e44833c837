import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { AccountContext } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { createAccountController } from '@/lib/account/account-controller';

type Props = { children: ReactNode };

export function AccountProvider({ children }: Props): ReactElement {
  const services = useServices();
  const [account] = useState(() => createAccountController(services));
  useEffect(() => account.start(), [account]);
  return <AccountContext value={account}>{children}</AccountContext>;
}
