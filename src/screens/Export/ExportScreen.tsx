import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { SqlConnection } from '../../../types/services';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { layoutStyles } from '../../components/layoutStyles';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFileExport } from '../../components/useFileExport';
import { EXPORT_STRINGS } from '../../data/strings/export';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { exportRecords } from '../../operations/export/exportRecords';
import { planExport, type ExportRequest } from '../../operations/export/exportRequest';
import { ExportFileNote } from './ExportFileNote';
import { ExportOptions } from './ExportOptions';

const SCOPE_OPTIONS = [
  { value: 'current', label: EXPORT_STRINGS.currentSurvey },
  { value: 'all', label: EXPORT_STRINGS.allSurveys },
] as const;

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const currentSurveyId = route.params.surveyId ?? null;
  const runtime = useAppRuntime();
  const { exportFile, overlay } = useFileExport();
  const [request, setRequest] = useState<ExportRequest>({
    format: currentSurveyId === null ? 'archive' : 'records',
    surveyId: currentSurveyId,
    includesLocation: true,
    insectField: 'insectName',
  });
  const query = useQuery(useCallback((sql: SqlConnection) => planExport(sql, request), [request]));

  function updateRequest(changes: Partial<ExportRequest>): void {
    setRequest((previous) => ({ ...previous, ...changes }));
  }

  function startExport(): void {
    void exportFile(EXPORT_STRINGS.progressTitle, (progress) => exportRecords(runtime, request, progress));
  }

  return (
    <Screen
      title={EXPORT_STRINGS.title}
      footer={
        query.status === 'ready' && (
          <>
            {query.data.blockingMessage && <Banner tone="warning" message={query.data.blockingMessage} />}
            <Button
              label={EXPORT_STRINGS.submit}
              icon="share-outline"
              isDisabled={query.data.blockingMessage !== null}
              onPress={startExport}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(plan) => (
          <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
            {currentSurveyId !== null && (
              <SegmentedControl
                options={SCOPE_OPTIONS}
                value={request.surveyId === null ? 'all' : 'current'}
                onChange={(scope) => updateRequest({ surveyId: scope === 'all' ? null : currentSurveyId })}
              />
            )}
            <ExportOptions request={request} onChange={updateRequest} />
            {plan.blockingMessage === null && <ExportFileNote plan={plan} />}
          </ScrollView>
        )}
      </QueryView>
      {overlay}
    </Screen>
  );
}
