import { useCallback, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { SqlConnection } from '../../../types/services';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TotalsCard } from '../../components/TotalsCard';
import { useFileExport } from '../../components/useFileExport';
import { INDEX_STRINGS } from '../../data/strings/indices';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { SUMMARY_STRINGS, TABLE_STRINGS } from '../../data/strings/summary';
import { loadSummary } from '../../database/summaryQueries';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { exportReport } from '../../operations/exportReport';
import { SummaryCharts } from './SummaryCharts';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactElement {
  const { surveyId } = route.params;
  const runtime = useAppRuntime();
  const { exportFile, overlay } = useFileExport();
  const query = useQuery(
    useCallback((sql: SqlConnection) => loadSummary(sql, surveyId), [surveyId]),
    surveyId,
  );
  const hasRecords = query.status === 'ready' && query.data.totals.recordCount > 0;

  function createReport(): void {
    void exportFile(SUMMARY_STRINGS.creatingReport, (progress) => exportReport(runtime, surveyId, progress));
  }

  return (
    <Screen
      title={SUMMARY_STRINGS.title}
      footer={
        hasRecords && (
          <Button label={SUMMARY_STRINGS.createReport} icon="document-text-outline" onPress={createReport} />
        )
      }
    >
      <QueryView query={query}>
        {(summary) =>
          hasRecords ? (
            <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
              <TotalsCard totals={summary.totals} />
              <SummaryCharts surveyId={surveyId} summary={summary} />
              <RowGroup>
                <ListRow
                  label={TABLE_STRINGS.title}
                  description={TABLE_STRINGS.description}
                  icon="grid-outline"
                  onPress={() => navigation.navigate('InteractionTable', { surveyId })}
                />
                <ListRow
                  label={INDEX_STRINGS.title}
                  description={INDEX_STRINGS.description}
                  icon="analytics-outline"
                  onPress={() => navigation.navigate('NetworkIndices', { surveyId })}
                />
              </RowGroup>
            </ScrollView>
          ) : (
            <EmptyState
              title={SUMMARY_STRINGS.emptyTitle}
              message={SUMMARY_STRINGS.emptyMessage}
              bubbleText={SUMMARY_STRINGS.emptyBubble}
            >
              <Button label={NETWORK_STRINGS.returnToSurvey} variant="outlined" onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryView>
      {overlay}
    </Screen>
  );
}
