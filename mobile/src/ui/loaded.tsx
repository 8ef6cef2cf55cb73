import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Loading } from './loading';
import { useErrorText } from './use-error-text';
import { useOnline } from './use-online';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Shows a query's data, however old, or else says why there is none. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useLingui();
  const errorText = useErrorText();
  const online = useOnline();

  if (query.data !== undefined) return children(query.data);

  if (!online) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t`You're offline`}
        text={t`This will load as soon as you're connected again.`}
      />
    );
  }

  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="warning"
        title={t`Couldn't load this`}
        text={errorText(query.error)}
      >
        <Button label={t`Try again`} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }

  return <Loading />;
}
