import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { GROUP_SPRITES } from '../data/sprites';
import { PHOTO_IMPORT_STRINGS } from '../data/strings/capture';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';
import { Sprite } from './Sprite';

/** Fills its parent with the photo at `uri` while it is being stored and classified. */
export function PhotoProcessing({ uri }: { uri: string }): ReactElement {
  useAnnouncement(PHOTO_IMPORT_STRINGS.processing);
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Image source={{ uri }} contentFit="contain" cachePolicy="none" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Card style={styles.card}>
        <Sprite source={GROUP_SPRITES.hymenoptera} size={64} />
        <View style={layoutStyles.row}>
          <ActivityIndicator color={COLORS.primary} aria-hidden />
          <AppText variant="label" isCompact style={styles.message}>
            {PHOTO_IMPORT_STRINGS.processing}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    backgroundColor: COLORS.cameraBackground,
  },
  scrim: { backgroundColor: COLORS.scrim },
  card: { maxWidth: '100%', alignItems: 'center' },
  message: { flexShrink: 1 },
});
