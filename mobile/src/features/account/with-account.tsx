import type { Account } from '@companion/core/accounts';
import type { ReactNode } from 'react';

import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { useAccount } from './queries';

interface Props {
  title: string;
  children: (account: Account) => ReactNode;
}

/** For a form that starts from the account: until there is one, it shows why not. */
export function WithAccount({ title, children }: Props) {
  const account = useAccount();

  if (account.data) return children(account.data);
  return (
    <Screen title={title}>
      <Loaded query={account}>{children}</Loaded>
    </Screen>
  );
}
