import { useEffect, useState } from 'react';

import type { NotifyAccess } from '../ports';
import { useStore } from './store-context';

export interface NotifyPermission {
  /** A browser has `none` to ask for. */
  access: NotifyAccess | 'checking' | 'none';
  /** The only way that it is ever asked for. */
  request(): void;
}

/** Checked on each return to the app, which also follows the system's prompt. */
export function useNotifyAccess(): NotifyPermission {
  const { notifier, device } = useStore().ports;
  const [access, setAccess] = useState<NotifyPermission['access']>(notifier ? 'checking' : 'none');
  useEffect(
    () => device.watchForeground((inFront) => void (inFront && notifier?.access().then(setAccess))),
    [device, notifier],
  );
  return {
    access,
    request: () => void notifier?.requestAccess().then(setAccess, () => setAccess('refused')),
  };
}
