import { useEffect, useEffectEvent, useState } from 'react';

import { enableGps, type GpsResult } from '../services/settings/location';
import { useApp } from './use-app';

export type GpsFailure = Exclude<GpsResult, 'located'>;

/** Switches to GPS mode on request. Calls `onLocated` once the position is stored. */
export function useGps(onLocated: () => void) {
  const app = useApp();
  const [status, setStatus] = useState<GpsResult | 'idle' | 'locating'>('idle');

  async function requestPosition() {
    if (status === 'locating') return;
    setStatus('locating');
    setStatus(await enableGps(app));
  }

  // An effect, so that a position that arrives after the screen has closed navigates nowhere.
  const handleLocated = useEffectEvent(onLocated);
  useEffect(() => {
    if (status === 'located') handleLocated();
  }, [status]);

  return {
    isLocating: status === 'locating',
    failure: status === 'denied' || status === 'unavailable' ? status : null,
    requestPosition: () => void requestPosition(),
  };
}
