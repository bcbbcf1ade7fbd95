import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `isEnabled`, Android's back button calls `onBack` instead of navigating. */
export function useAndroidBackButton(onBack: () => void, isEnabled = true): void {
  // The latest subscriber handles the press, so a new `onBack` must not cause a new subscription.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBackRef.current();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled]),
  );
}
