import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SCREEN_MARGIN, SHORT_WINDOW_HEIGHT, SPACING } from '../../constants/spacing';
import { GROUP_SPRITES } from '../data/sprites';
import { AppText } from './AppText';
import { SpeechBubble } from './SpeechBubble';
import { Sprite } from './Sprite';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  /** What the character says. A short window omits it, so that the actions stay visible. */
  bubbleText?: string;
  sprite?: number;
  /** Action buttons. */
  children?: ReactNode;
}

/** Fills the remaining space with an empty, error or permission state. */
export function EmptyState({
  title,
  message,
  bubbleText,
  sprite = GROUP_SPRITES.hymenoptera,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {bubbleText && !isShortWindow && <SpeechBubble text={bubbleText} />}
      <Sprite source={sprite} size={isShortWindow ? 64 : 96} />
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      {message && (
        <AppText color={COLORS.textSecondary} align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SCREEN_MARGIN,
  },
  message: { maxWidth: 420 },
  actions: { width: '100%', maxWidth: 350, gap: SPACING.md, marginTop: SPACING.md },
});
