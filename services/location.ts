import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider } from '../types/services';
import { toPermissionState } from './permissionState';

export const location: LocationProvider = {
  requestPermission: async () => toPermissionState(await requestForegroundPermissionsAsync()),
  isEnabled: () => hasServicesEnabledAsync(),
  async getCurrentFix() {
    const { coords, timestamp } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      // Declining Android's network location dialog would reject the request, even where GPS works.
      mayShowUserSettingsDialog: false,
    });
    return {
      latitude: coords.latitude,
      longitude: coords.longitude,
      accuracyM: coords.accuracy ?? null,
      timestampMs: timestamp,
    };
  },
};
