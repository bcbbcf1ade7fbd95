import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NETWORK_FILTER_STRINGS, NETWORK_STRINGS } from '../../data/strings/network';
import { isFilterActive } from '../../domain/network/filterConditions';
import type { NetworkView } from '../../operations/loadNetworkView';

interface NetworkEmptyStateProps {
  view: NetworkView;
  onClearFilter(): void;
  onOpenExcludedRecords(): void;
}

export function NetworkEmptyState({
  view,
  onClearFilter,
  onOpenExcludedRecords,
}: NetworkEmptyStateProps): ReactElement {
  const navigation = useNavigation();
  if (isFilterActive(view.filter)) {
    return (
      <EmptyState title={NETWORK_STRINGS.filteredEmptyTitle} message={NETWORK_STRINGS.filteredEmptyMessage}>
        <Button label={NETWORK_FILTER_STRINGS.clear} variant="outlined" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={NETWORK_STRINGS.emptyTitle}
      message={
        view.insectField === 'insectName' ? NETWORK_STRINGS.emptyMessage : NETWORK_STRINGS.emptyGroupMessage
      }
      bubbleText={NETWORK_STRINGS.emptyBubble}
    >
      {view.ordered.network.excludedRecordCount > 0 ? (
        <Button label={NETWORK_STRINGS.completeNames} icon="create-outline" onPress={onOpenExcludedRecords} />
      ) : (
        <Button label={NETWORK_STRINGS.returnToSurvey} variant="outlined" onPress={navigation.goBack} />
      )}
    </EmptyState>
  );
}
