import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface LeaveGuard {
  /** The navigation that waits for the user's confirmation. */
  blockedAction: NavigationAction | null;
  cancelBlockedAction(): void;
  /** Removes the guard, then dispatches `action`. */
  leaveScreen(action: NavigationAction): void;
}

/** Blocks the back button and the swipe-back gesture while `isGuarded`. */
export function useLeaveGuard(isGuarded: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isGuarded && leaveAction === null, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (leaveAction !== null) {
      navigation.dispatch(leaveAction);
    }
  }, [navigation, leaveAction]);

  return {
    blockedAction,
    cancelBlockedAction: () => setBlockedAction(null),
    leaveScreen: (action) => setLeaveAction((current) => current ?? action),
  };
}
