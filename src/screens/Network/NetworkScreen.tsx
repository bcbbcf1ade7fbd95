import { useState, type ReactElement } from 'react';

import type { InsectField } from '../../../types/models';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFileExport } from '../../components/useFileExport';
import { NETWORK_STRINGS } from '../../data/strings/network';
import type { NetworkFilter } from '../../domain/network/filterConditions';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSurvey } from '../../hooks/useSurvey';
import type { ScreenProps } from '../../navigation/routes';
import { exportNetworkImage } from '../../operations/exportNetworkImage';
import { EMPTY_FILTER, setNetworkFilter, toggleNetworkList } from '../../store/networkSlice';
import { NetworkContent } from './NetworkContent';
import { NetworkControls } from './NetworkControls';
import { OrderingProgress } from './OrderingProgress';
import { useNetworkView } from './useNetworkView';
import { useSvgRasterizer } from './useSvgRasterizer';

export function NetworkScreen({ route }: ScreenProps<'Network'>): ReactElement {
  const { surveyId } = route.params;
  const runtime = useAppRuntime();
  const dispatch = useAppDispatch();
  const survey = useSurvey(surveyId);
  const filter = useAppSelector((state) => state.network.filtersBySurveyId[surveyId] ?? EMPTY_FILTER);
  const isListShown = useAppSelector((state) => state.network.isListShown);
  const [chosenField, setChosenField] = useState<InsectField | null>(null);
  const viewState = useNetworkView({ surveyId, insectField: chosenField, filter });
  const view = viewState.status === 'ready' ? viewState.data : null;
  const { exportFile, overlay } = useFileExport();
  const { rasterize, rasterizer } = useSvgRasterizer();

  function changeFilter(nextFilter: NetworkFilter): void {
    dispatch(setNetworkFilter({ surveyId, filter: nextFilter }));
  }

  const shareButton = survey && view && view.ordered.network.edges.length > 0 && (
    <IconButton
      icon="share-outline"
      label={NETWORK_STRINGS.shareImage}
      onPress={() =>
        exportFile(NETWORK_STRINGS.creatingImage, (progress) =>
          exportNetworkImage(runtime, { surveyName: survey.name, view, rasterize }, progress),
        )
      }
    />
  );

  return (
    <Screen title={NETWORK_STRINGS.title} rightAction={shareButton}>
      <NetworkControls
        surveyId={surveyId}
        insectField={chosenField ?? view?.insectField ?? 'insectName'}
        filter={filter}
        isListShown={isListShown}
        onChangeInsectField={setChosenField}
        onChangeFilter={changeFilter}
        onToggleList={() => dispatch(toggleNetworkList())}
      />
      {viewState.status === 'ordering' ? (
        <OrderingProgress fraction={viewState.fraction} />
      ) : (
        <QueryView query={viewState}>
          {(loadedView) => (
            <NetworkContent
              key={loadedView.insectField}
              surveyId={surveyId}
              view={loadedView}
              isListShown={isListShown}
              onClearFilter={() => changeFilter(EMPTY_FILTER)}
            />
          )}
        </QueryView>
      )}
      {overlay}
      {rasterizer}
    </Screen>
  );
}
