import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { COMMON_STRINGS } from '../data/strings/common';
import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={COLORS.primary} aria-label={message ?? COMMON_STRINGS.loading} />
      {message && (
        <AppText color={COLORS.textSecondary} align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
