import type { Coordinates } from '@windchill/core/places/place';
import { useEffect, useRef, useState } from 'react';

import type { LocationRefusal, Locator } from '../ports';
import { useStore } from './store-context';

const FIX_TIMEOUT_MS = 10_000;

type Failure = LocationRefusal | 'noService' | 'failed' | 'timedOut';

export interface Locating {
  status: 'idle' | 'locating' | Failure;
  /** The only way that location is ever asked for. */
  locate(): void;
  /** Drops a fix that is still to come, and any notice. */
  cancel(): void;
}

/** The time limit starts once permission is given, and is ours because the system's request can hang. */
async function findPosition(locator: Locator): Promise<Coordinates | Failure> {
  const access = await locator.requestAccess();
  if (access !== 'granted') return access;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timedOut'), FIX_TIMEOUT_MS);
    void locator
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** `onFix` is not called for a fix that comes after the time limit, or after a place was chosen. */
export function useLocate(onFix: (point: Coordinates) => void): Locating {
  const { ports, places } = useStore();
  const [status, setStatus] = useState<Locating['status']>('idle');
  const attempts = useRef(0);

  useEffect(
    () => () => {
      attempts.current += 1;
    },
    [],
  );

  async function locate(): Promise<void> {
    attempts.current += 1;
    const attempt = attempts.current;
    const viewCount = places.viewCount();
    setStatus('locating');
    const outcome = await findPosition(ports.locator).catch(() => 'failed' as const);
    if (attempt !== attempts.current) return;
    const overtaken = viewCount !== places.viewCount();
    setStatus(typeof outcome === 'string' && !overtaken ? outcome : 'idle');
    if (typeof outcome !== 'string' && !overtaken) onFix(outcome);
  }

  return {
    status,
    locate: () => void locate(),
    cancel() {
      attempts.current += 1;
      setStatus('idle');
    },
  };
}
