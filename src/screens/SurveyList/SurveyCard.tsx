import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { Sprite } from '../../components/Sprite';
import { Touchable } from '../../components/Touchable';
import { GROUP_SPRITES } from '../../data/sprites';
import { SURVEY_STRINGS } from '../../data/strings/surveys';
import type { SurveyOverview } from '../../database/surveyOverviewQueries';
import { formatRecentDate } from '../../domain/dateTime';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useToday } from '../../hooks/useToday';

interface SurveyCardProps {
  survey: SurveyOverview;
  onOpen(): void;
  onOpenMenu(): void;
}

export function SurveyCard({ survey, onOpen, onOpenMenu }: SurveyCardProps): ReactElement {
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const activity = SURVEY_STRINGS.formatActivity(
    survey.recordCount,
    survey.lastObservedAt && formatRecentDate(survey.lastObservedAt, today),
  );
  return (
    <View style={styles.container}>
      <Touchable
        label={`${survey.name}、${activity}`}
        onPress={onOpen}
        style={[cardStyles.surface, styles.card]}
      >
        <PhotoThumbnail photoPath={survey.lastPhotoPath} size={isNarrow ? 56 : 88} />
        <View style={layoutStyles.fill}>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {survey.name}
          </AppText>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {activity}
          </AppText>
          <View style={styles.groups}>
            {survey.groupKeys.map((groupKey) => (
              <Sprite key={groupKey} source={GROUP_SPRITES[groupKey]} size={isNarrow ? 24 : 32} />
            ))}
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          color={COLORS.textSecondary}
          label={SURVEY_STRINGS.formatMenuLabel(survey.name)}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  name: { marginRight: SPACING.xxxl },
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs, marginTop: SPACING.xxs },
  menuButton: { position: 'absolute', top: 0, right: SPACING.xxs },
});
