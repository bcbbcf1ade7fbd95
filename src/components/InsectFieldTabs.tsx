import { useNavigation } from '@react-navigation/native';
import { Fragment, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import type { InsectField } from '../../types/models';
import type { Network } from '../../types/network';
import type { SqlConnection } from '../../types/services';
import { FIELD_LABELS } from '../data/strings/common';
import { INSECT_FIELD_OPTIONS, NETWORK_STRINGS } from '../data/strings/network';
import { SUMMARY_STRINGS } from '../data/strings/summary';
import { findDefaultInsectField, loadNetwork } from '../database/networkQueries';
import { useQuery } from '../hooks/useQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { layoutStyles } from './layoutStyles';
import { QueryView } from './QueryView';
import { SegmentedControl } from './SegmentedControl';

interface InsectFieldTabsProps<Result> {
  surveyId: string;
  /** Runs while the loading state is shown, so that it delays no render. It must keep its identity. */
  analyseNetwork(network: Network): Result;
  /** Called only for a network with edges. */
  children(tab: { field: InsectField; network: Network; result: Result }): ReactNode;
}

/** Shows an analysis of a survey's network by insect name or by group. It opens on groups when only they have edges. */
export function InsectFieldTabs<Result>({
  surveyId,
  analyseNetwork,
  children,
}: InsectFieldTabsProps<Result>): ReactElement {
  const navigation = useNavigation();
  const [chosenField, setChosenField] = useState<InsectField | null>(null);
  const loadTabs = useCallback(
    async (sql: SqlConnection) => {
      const byName = await loadNetwork(sql, surveyId, 'insectName');
      const byGroup = await loadNetwork(sql, surveyId, 'insectGroup');
      return {
        defaultField: await findDefaultInsectField(sql, surveyId),
        insectName: { network: byName, result: analyseNetwork(byName) },
        insectGroup: { network: byGroup, result: analyseNetwork(byGroup) },
      };
    },
    [surveyId, analyseNetwork],
  );

  function renderEmptyState(field: InsectField): ReactElement {
    const filter = { incompleteField: field };
    return (
      <EmptyState
        title={NETWORK_STRINGS.emptyTitle}
        message={SUMMARY_STRINGS.formatNoEdges(FIELD_LABELS[field])}
        bubbleText={NETWORK_STRINGS.emptyBubble}
      >
        <Button
          label={NETWORK_STRINGS.completeNames}
          icon="create-outline"
          onPress={() =>
            navigation.navigate('RecordList', { surveyId, title: NETWORK_STRINGS.excludedTitle, filter })
          }
        />
      </EmptyState>
    );
  }

  return (
    <QueryView query={useQuery(loadTabs, surveyId)}>
      {(tabs) => {
        const field = chosenField ?? tabs.defaultField;
        const tab = { field, ...tabs[field] };
        return (
          <>
            <View style={[layoutStyles.column, styles.control]}>
              <SegmentedControl options={INSECT_FIELD_OPTIONS} value={field} onChange={setChosenField} />
            </View>
            <Fragment key={field}>
              {tab.network.edges.length > 0 ? children(tab) : renderEmptyState(field)}
            </Fragment>
          </>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  control: { paddingBottom: SPACING.sm },
});
