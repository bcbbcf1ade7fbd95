import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import type { Draft } from '../../types/capture';
import { DRAFT_RECOVERY_STRINGS } from '../data/strings/capture';
import { findLatestDraft } from '../database/draftRepository';
import { formatFullDateTime } from '../domain/dateTime';
import { useAppRuntime } from '../hooks/useAppRuntime';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useQuery } from '../hooks/useQuery';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useSurvey } from '../hooks/useSurvey';
import { discardDraft } from '../operations/drafts';
import { postponeRecovery } from '../store/captureSlice';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { Dialog } from './Dialog';
import { layoutStyles } from './layoutStyles';
import { PhotoThumbnail } from './PhotoThumbnail';

function DraftSummary({ draft }: { draft: Draft }): ReactElement {
  const { surveyId, photoPath, observedAt, flowerName, insectName, memo } = {
    ...draft.observation,
    ...draft.edits,
  };
  const survey = useSurvey(surveyId);
  const typedText = [flowerName, insectName, memo].filter(Boolean).join('・');
  return (
    <Card style={styles.summary}>
      <PhotoThumbnail photoPath={photoPath} size={72} />
      <View style={layoutStyles.fill}>
        <AppText numberOfLines={1}>{survey?.name}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {formatFullDateTime(observedAt)}
        </AppText>
        {typedText !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {typedText}
          </AppText>
        )}
      </View>
    </Card>
  );
}

function LatestDraftDialog(): ReactElement | null {
  const runtime = useAppRuntime();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const action = useAsyncAction();
  const query = useQuery(findLatestDraft);
  if (query.status !== 'ready' || query.data === null) {
    return null;
  }
  const { id: observationId, surveyId } = query.data.observation;

  async function discardOfferedDraft(): Promise<void> {
    await discardDraft(runtime, observationId);
    // Another draft would appear under the same button, where a double tap would discard it unseen.
    dispatch(postponeRecovery());
  }

  function resumeDraft(): void {
    navigation.navigate('SurveyDetail', { surveyId });
    navigation.navigate('RecordEditor', { observationId });
  }

  return (
    <Dialog
      title={DRAFT_RECOVERY_STRINGS.title}
      onClose={() => dispatch(postponeRecovery())}
      buttons={[
        <Button
          key="discard"
          label={DRAFT_RECOVERY_STRINGS.discard}
          variant="outlined"
          isBusy={action.isRunning}
          onPress={() => action.run(discardOfferedDraft)}
        />,
        <Button
          key="resume"
          label={DRAFT_RECOVERY_STRINGS.resume}
          isDisabled={action.isRunning}
          onPress={resumeDraft}
        />,
      ]}
    >
      <DraftSummary draft={query.data} />
      <AppText variant="caption" color={COLORS.textSecondary} align="center">
        {query.data.origin ? DRAFT_RECOVERY_STRINGS.newRecordMessage : DRAFT_RECOVERY_STRINGS.editMessage}
      </AppText>
      {action.errorMessage && <Banner tone="error" message={action.errorMessage} />}
    </Dialog>
  );
}

/** For the first screen. While that is focused no editor is open, so any draft was interrupted by a process kill. */
export function DraftRecoveryPrompt(): ReactElement | null {
  const isFocused = useIsFocused();
  const isPostponed = useAppSelector((state) => state.capture.isRecoveryPostponed);
  return isFocused && !isPostponed ? <LatestDraftDialog /> : null;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
