import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/spacing';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { fill: COLORS.primarySurface, content: COLORS.primary, icon: 'information-circle-outline' },
  warning: { fill: COLORS.warningSurface, content: COLORS.warningText, icon: 'warning-outline' },
  error: { fill: COLORS.errorSurface, content: COLORS.error, icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  icon?: IconName;
  /** A control at the right edge. */
  action?: ReactNode;
}

export function Banner({ tone, message, icon, action }: BannerProps): ReactElement {
  const { fill, content, icon: defaultIcon } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon ?? defaultIcon} color={content} />
      <AppText variant="caption" color={content} style={styles.message}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
