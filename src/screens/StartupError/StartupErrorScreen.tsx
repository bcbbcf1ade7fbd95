import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { COMMON_STRINGS } from '../../data/strings/common';
import { STARTUP_STRINGS } from '../../data/strings/startup';
import { getUserMessage } from '../../domain/errors';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  return (
    <SafeAreaView style={layoutStyles.fill}>
      <EmptyState
        bubbleText={STARTUP_STRINGS.bubble}
        title={STARTUP_STRINGS.title}
        message={getUserMessage(error, STARTUP_STRINGS.unreadableData)}
      >
        <Button label={COMMON_STRINGS.retry} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
}
