import { useEffect, useState } from 'react';
import { useServices } from '@/device/services';

export function useOnline(): boolean {
  const { network } = useServices();
  const [online, setOnline] = useState(true);

  useEffect(() => {
    void network.isOnline().then(setOnline);
    return network.onChange(setOnline);
  }, [network]);

  return online;
}
