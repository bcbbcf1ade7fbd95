import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import { INSECT_GROUP_KEYS } from '../../../types/models';
import { AppText } from '../../components/AppText';
import { CreateSurveyDialog } from '../../components/CreateSurveyDialog';
import { DraftRecoveryPrompt } from '../../components/DraftRecoveryPrompt';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { QueryView } from '../../components/QueryView';
import { SteppedButton } from '../../components/SteppedButton';
import { SurveyMenu } from '../../components/SurveyMenu';
import { TextButton } from '../../components/TextButton';
import { COMMON_STRINGS } from '../../data/strings/common';
import { SURVEY_STRINGS } from '../../data/strings/surveys';
import { listSurveyOverviews, type SurveyOverview } from '../../database/surveyOverviewQueries';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { HomeScene } from './HomeScene';
import { SurveyCard } from './SurveyCard';

export function SurveyListScreen({ navigation }: ScreenProps<'SurveyList'>): ReactElement {
  const insets = useSafeAreaInsets();
  const query = useQuery(listSurveyOverviews);
  const [isCreating, setIsCreating] = useState(false);
  const [menuSurvey, setMenuSurvey] = useState<SurveyOverview | null>(null);
  const surveys = query.status === 'ready' ? query.data : [];
  const recordedGroupKeys = INSECT_GROUP_KEYS.filter((key) =>
    surveys.some((survey) => survey.groupKeys.includes(key)),
  );

  const importButton = (
    <TextButton
      icon="download-outline"
      label={SURVEY_STRINGS.importArchive}
      onPress={() => navigation.navigate('ArchiveImport')}
    />
  );

  function renderSurveys(): ReactElement {
    if (surveys.length === 0) {
      return (
        <EmptyState
          bubbleText={SURVEY_STRINGS.emptyBubble}
          title={SURVEY_STRINGS.emptyTitle}
          message={SURVEY_STRINGS.emptyMessage}
        >
          {importButton}
        </EmptyState>
      );
    }
    return (
      <FlashList
        data={surveys}
        keyExtractor={(survey) => survey.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[layoutStyles.column, layoutStyles.row, styles.header]}>
            <AppText variant="title" role="heading" color={COLORS.primary} style={layoutStyles.fill}>
              {SURVEY_STRINGS.listTitle}
            </AppText>
            <AppText variant="caption" color={COLORS.textSecondary}>
              {COMMON_STRINGS.formatCount(surveys.length)}
            </AppText>
          </View>
        }
        ListFooterComponent={importButton}
        renderItem={({ item: survey }) => (
          <View style={layoutStyles.column}>
            <SurveyCard
              survey={survey}
              onOpen={() => navigation.navigate('SurveyDetail', { surveyId: survey.id })}
              onOpenMenu={() => setMenuSurvey(survey)}
            />
          </View>
        )}
      />
    );
  }

  return (
    <View style={layoutStyles.fill}>
      <HomeScene groupKeys={recordedGroupKeys} />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <QueryView query={query}>{renderSurveys}</QueryView>
        <View style={[layoutStyles.column, styles.footer]}>
          <SteppedButton icon="add" label={SURVEY_STRINGS.create} onPress={() => setIsCreating(true)} />
        </View>
      </View>
      {isCreating && (
        <CreateSurveyDialog onCreated={() => setIsCreating(false)} onCancel={() => setIsCreating(false)} />
      )}
      {menuSurvey && (
        <SurveyMenu
          survey={menuSurvey}
          onClose={() => setMenuSurvey(null)}
          onDeleted={() => setMenuSurvey(null)}
        />
      )}
      <DraftRecoveryPrompt />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.background,
    overflow: 'hidden',
  },
  header: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
