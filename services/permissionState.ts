import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../types/services';

export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  return { status, canAskAgain };
}
