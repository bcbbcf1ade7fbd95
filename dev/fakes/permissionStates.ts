import type { PermissionState } from '../../types/services';

export const GRANTED: PermissionState = { status: 'granted', canAskAgain: true };
export const UNDETERMINED: PermissionState = { status: 'undetermined', canAskAgain: true };

/** Android's state after the first refusal. */
export const DENIED_ONCE: PermissionState = { status: 'denied', canAskAgain: true };

/** Only the system settings can change it. */
export const DENIED: PermissionState = { status: 'denied', canAskAgain: false };
