import { useEffect, useState } from 'react';

import type { PositionResult } from '../../interfaces/location-provider';
import { useServices } from '../../stores/app-context';

interface PositionState {
  /** Undefined while the device is asked. */
  position: PositionResult | undefined;
  refreshPosition: () => void;
}

/** Asks for the device's position when the component mounts. */
export function usePosition(): PositionState {
  const { locationProvider } = useServices();
  const [position, setPosition] = useState<PositionResult>();
  useEffect(() => {
    if (position === undefined) void locationProvider.getPosition().then(setPosition);
  }, [locationProvider, position]);
  return { position, refreshPosition: () => setPosition(undefined) };
}
