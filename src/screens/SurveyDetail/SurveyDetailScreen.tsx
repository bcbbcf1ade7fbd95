import { useCallback, useState, type ReactElement } from 'react';

import type { ObservationFilter } from '../../../types/models';
import type { SqlConnection } from '../../../types/services';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { NoMatchState } from '../../components/records/NoMatchState';
import { RecordBrowser } from '../../components/records/RecordBrowser';
import { Screen } from '../../components/Screen';
import { SurveyMenu } from '../../components/SurveyMenu';
import { RECORD_LIST_STRINGS, SELECTION_STRINGS } from '../../data/strings/records';
import { SURVEY_STRINGS } from '../../data/strings/surveys';
import { findSurveyDetails, type SurveyDetails } from '../../database/totalsQueries';
import { useQuery } from '../../hooks/useQuery';
import { useRecordSelection } from '../../hooks/useRecordSelection';
import type { ScreenProps } from '../../navigation/routes';
import { RecordControls } from './RecordControls';
import { SurveyToolbar } from './SurveyToolbar';

export function SurveyDetailScreen({ route, navigation }: ScreenProps<'SurveyDetail'>): ReactElement {
  const { surveyId } = route.params;
  const query = useQuery(
    useCallback((sql: SqlConnection) => findSurveyDetails(sql, surveyId), [surveyId]),
    surveyId,
  );
  const selection = useRecordSelection();
  const [filter, setFilter] = useState<ObservationFilter>({});
  // A snapshot, so that the deletion dialog stays open while the deleted survey's photos are removed.
  const [menuSurvey, setMenuSurvey] = useState<SurveyDetails | null>(null);
  const survey = query.status === 'ready' ? query.data : null;

  function openCamera(): void {
    navigation.navigate('Camera', { surveyId });
  }

  function openLibrary(): void {
    navigation.navigate('PhotoImport', { surveyId });
  }

  function changeFilter(nextFilter: ObservationFilter): void {
    setFilter(nextFilter);
    // A selected record that the new filter hides could otherwise be deleted unseen.
    if (selection.selectedIds) {
      selection.selectRecords([]);
    }
  }

  function startSelecting(): void {
    setMenuSurvey(null);
    selection.selectRecords([]);
  }

  function openNameManager(): void {
    setMenuSurvey(null);
    navigation.navigate('NameManager', { surveyId });
  }

  function renderScreen(): ReactElement {
    if (survey === null) {
      return (
        <Screen title="">
          <QueryView query={query}>{() => null}</QueryView>
        </Screen>
      );
    }
    const menuButton = (
      <IconButton
        icon="ellipsis-horizontal"
        label={SURVEY_STRINGS.formatMenuLabel(survey.name)}
        onPress={() => setMenuSurvey(survey)}
      />
    );
    const toolbar = (
      <SurveyToolbar surveyId={surveyId} onOpenCamera={openCamera} onOpenLibrary={openLibrary} />
    );
    if (survey.recordCount === 0 && selection.selectedIds === null) {
      return (
        <Screen title={survey.name} rightAction={menuButton} hasBottomBar>
          <EmptyState bubbleText={RECORD_LIST_STRINGS.emptyBubble} title={RECORD_LIST_STRINGS.emptyTitle}>
            <Button label={RECORD_LIST_STRINGS.addFromCamera} icon="camera-outline" onPress={openCamera} />
            <Button
              label={RECORD_LIST_STRINGS.addFromLibrary}
              icon="images-outline"
              variant="outlined"
              onPress={openLibrary}
            />
          </EmptyState>
          {toolbar}
        </Screen>
      );
    }
    return (
      <RecordBrowser
        surveyId={surveyId}
        filter={filter}
        selection={selection}
        title={survey.name}
        rightAction={menuButton}
        header={<RecordControls survey={survey} filter={filter} onChangeFilter={changeFilter} />}
        emptyState={<NoMatchState filter={filter} />}
        toolbar={toolbar}
      />
    );
  }

  return (
    <>
      {renderScreen()}
      {menuSurvey && (
        <SurveyMenu survey={menuSurvey} onClose={() => setMenuSurvey(null)} onDeleted={navigation.goBack}>
          {menuSurvey.recordCount > 0 && [
            <ListRow
              key="select"
              icon="checkbox-outline"
              label={SELECTION_STRINGS.start}
              description={SELECTION_STRINGS.startDescription}
              onPress={startSelecting}
            />,
            <ListRow
              key="names"
              icon="text-outline"
              label={SURVEY_STRINGS.manageNames}
              onPress={openNameManager}
            />,
          ]}
        </SurveyMenu>
      )}
    </>
  );
}
