import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { toRecordFilter, type Selection } from '../../domain/network/selection';
import type { NetworkView } from '../../operations/loadNetworkView';
import { describeSelection } from './describeSelection';
import { Diagram } from './diagram/Diagram';
import { ExcludedRecordsLink } from './ExcludedRecordsLink';
import { NetworkEmptyState } from './NetworkEmptyState';
import { NetworkList } from './NetworkList';
import { SelectionPanel } from './SelectionPanel';

interface NetworkContentProps {
  surveyId: string;
  view: NetworkView;
  isListShown: boolean;
  onClearFilter(): void;
}

export function NetworkContent({
  surveyId,
  view,
  isListShown,
  onClearFilter,
}: NetworkContentProps): ReactElement {
  const navigation = useNavigation();
  const { ordered, insectField, filter } = view;
  const { network } = ordered;
  const [selection, setSelection] = useState<Selection | null>(null);
  const description = useMemo(
    () => (selection && !isListShown ? describeSelection(network, selection) : null),
    [network, selection, isListShown],
  );

  function openRecords(target: Selection): void {
    const title = describeSelection(network, target)?.title ?? '';
    navigation.navigate('RecordList', {
      surveyId,
      title,
      filter: toRecordFilter(target, insectField, filter),
    });
  }

  function openExcludedRecords(): void {
    navigation.navigate('RecordList', {
      surveyId,
      title: NETWORK_STRINGS.excludedTitle,
      filter: { ...filter, incompleteField: insectField },
    });
  }

  function renderBody(): ReactElement {
    if (network.edges.length === 0) {
      return (
        <NetworkEmptyState
          view={view}
          onClearFilter={onClearFilter}
          onOpenExcludedRecords={openExcludedRecords}
        />
      );
    }
    return isListShown ? (
      <NetworkList network={network} onOpenRecords={openRecords} />
    ) : (
      <Diagram ordered={ordered} selection={description?.selection ?? null} onSelect={setSelection} />
    );
  }

  function renderFooter(): ReactElement {
    if (description) {
      return (
        <SelectionPanel
          surveyId={surveyId}
          view={view}
          description={description}
          onSelect={setSelection}
          onOpenRecords={() => openRecords(description.selection)}
        />
      );
    }
    return network.excludedRecordCount > 0 ? (
      <ExcludedRecordsLink count={network.excludedRecordCount} onPress={openExcludedRecords} />
    ) : (
      <View style={styles.bottomMargin} />
    );
  }

  return (
    <>
      {renderBody()}
      {renderFooter()}
    </>
  );
}

const styles = StyleSheet.create({
  bottomMargin: { height: SPACING.sm },
});
