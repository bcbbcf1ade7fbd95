import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { layoutStyles } from '../../components/layoutStyles';
import { ProgressBar } from '../../components/ProgressBar';
import { Sprite } from '../../components/Sprite';
import { GROUP_SPRITES } from '../../data/sprites';
import { NETWORK_STRINGS } from '../../data/strings/network';

export function OrderingProgress({ fraction }: { fraction: number }): ReactElement {
  return (
    <View style={[layoutStyles.column, styles.container]}>
      <Sprite source={GROUP_SPRITES.hymenoptera} size={64} />
      <ProgressBar fraction={fraction} label={NETWORK_STRINGS.ordering} />
      <AppText color={COLORS.textSecondary} align="center">
        {NETWORK_STRINGS.ordering}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, maxWidth: 360, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
