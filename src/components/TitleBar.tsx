import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { COMMON_STRINGS } from '../data/strings/common';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  /** Replaces the back button. */
  leftAction?: ReactNode;
  rightAction?: ReactNode;
}

export function TitleBar({ title, leftAction, rightAction }: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {leftAction ?? (
        <IconButton icon="chevron-back" label={COMMON_STRINGS.back} onPress={navigation.goBack} />
      )}
      <AppText variant="title" role="heading" align="center" numberOfLines={1} isCompact style={styles.title}>
        {title}
      </AppText>
      <View style={styles.rightAction}>{rightAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1 },
  rightAction: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end' },
});
