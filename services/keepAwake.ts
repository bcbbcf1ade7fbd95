import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Both calls reject on Android when there is no activity. The work then continues without the wake lock. */
export function keepScreenAwake(): () => void {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
