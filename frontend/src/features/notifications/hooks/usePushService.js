import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { PushService } from '../push/PushService';

export function usePushService() {
  const store = useStore();
  return useMemo(() => new PushService(store), [store]);
}
