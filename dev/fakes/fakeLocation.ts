import type { Clock, LocationProvider, PositionFix } from '../../types/services';
import { DENIED, GRANTED } from './permissionStates';

/** In `manual` mode a fix stays pending until `resolveFix`, so a test that never calls it gets a timeout. */
export type LocationMode = 'granted' | 'denied' | 'disabled' | 'error' | 'manual';

export const TOKYO_POSITION = { latitude: 35.685175, longitude: 139.710052, accuracyM: 8 };

export interface FakeLocation extends LocationProvider {
  mode: LocationMode;
  /** The content of each fix. `timestampMs` defaults to the clock's time. */
  position: Omit<PositionFix, 'timestampMs'> & Partial<PositionFix>;
  /** Resolves the oldest pending fix with `position` and `overrides`. */
  resolveFix(overrides?: Partial<PositionFix>): void;
  permissionRequestCount: number;
  fixRequestCount: number;
}

export function createFakeLocation(clock: Clock, mode: LocationMode = 'granted'): FakeLocation {
  const pendingResolvers: ((fix: PositionFix) => void)[] = [];

  const buildFix = (): PositionFix => ({
    timestampMs: clock.getCurrentTime().getTime(),
    ...location.position,
  });

  const location: FakeLocation = {
    mode,
    position: TOKYO_POSITION,
    permissionRequestCount: 0,
    fixRequestCount: 0,
    isEnabled: async () => location.mode !== 'disabled',
    async requestPermission() {
      location.permissionRequestCount += 1;
      return location.mode === 'denied' ? DENIED : GRANTED;
    },
    async getCurrentFix() {
      location.fixRequestCount += 1;
      if (location.mode === 'manual') {
        return new Promise((resolve) => pendingResolvers.push(resolve));
      }
      if (location.mode !== 'granted') {
        throw new Error(`no position is available in mode ${location.mode}`);
      }
      return buildFix();
    },
    resolveFix(overrides) {
      const resolve = pendingResolvers.shift();
      if (!resolve) {
        throw new Error('no getCurrentFix call is pending');
      }
      resolve({ ...buildFix(), ...overrides });
    },
  };
  return location;
}
