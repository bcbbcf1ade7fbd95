import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Toolbar, ToolbarButton } from '../../components/records/Toolbar';
import { SteppedFrame } from '../../components/SteppedFrame';
import { Touchable } from '../../components/Touchable';
import { TOOLBAR_STRINGS } from '../../data/strings/records';

interface SurveyToolbarProps {
  surveyId: string;
  onOpenCamera(): void;
  onOpenLibrary(): void;
}

export function SurveyToolbar({ surveyId, onOpenCamera, onOpenLibrary }: SurveyToolbarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Toolbar>
      <ToolbarButton icon="images-outline" label={TOOLBAR_STRINGS.library} onPress={onOpenLibrary} />
      <ToolbarButton
        icon="git-network-outline"
        label={TOOLBAR_STRINGS.network}
        onPress={() => navigation.navigate('Network', { surveyId })}
      />
      <Touchable label={TOOLBAR_STRINGS.camera} onPress={onOpenCamera} style={styles.cameraButton}>
        <SteppedFrame color={COLORS.primary} contentStyle={styles.cameraContent}>
          <Icon name="camera" size={30} color={COLORS.onPrimary} />
          <AppText variant="label" color={COLORS.onPrimary} isCompact>
            {TOOLBAR_STRINGS.camera}
          </AppText>
        </SteppedFrame>
      </Touchable>
      <ToolbarButton
        icon="stats-chart-outline"
        label={TOOLBAR_STRINGS.summary}
        onPress={() => navigation.navigate('Summary', { surveyId })}
      />
      <ToolbarButton
        icon="share-outline"
        label={TOOLBAR_STRINGS.export}
        onPress={() => navigation.navigate('Export', { surveyId })}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  cameraButton: { marginTop: -SPACING.xl, marginBottom: SPACING.xs },
  cameraContent: { width: 78, height: 74, alignItems: 'center', justifyContent: 'center' },
});
