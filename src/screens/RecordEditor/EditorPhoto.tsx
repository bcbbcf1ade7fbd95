import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { CarryOverCaption } from '../../components/CarryOverCaption';
import { Icon } from '../../components/Icon';
import { OverlayIconButton } from '../../components/OverlayIconButton';
import { COMMON_STRINGS } from '../../data/strings/common';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { useAppServices } from '../../hooks/useAppRuntime';
import type { RecordForm } from './useRecordForm';

interface EditorPhotoProps {
  form: RecordForm;
  isMissing: boolean;
  contentFit: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
  onMissing(): void;
  onOpen(): void;
}

export function EditorPhoto({
  form,
  isMissing,
  contentFit,
  style,
  onMissing,
  onOpen,
}: EditorPhotoProps): ReactElement {
  const { fileSystem } = useAppServices();
  const { photoPath, flowerName, weather } = form.values;
  const carryOver = form.draft.origin?.carryOver;
  const isCarryOverUnchanged = carryOver?.flowerName === flowerName && carryOver.weather === weather;

  if (isMissing) {
    return (
      <View style={[styles.frame, styles.missing, style]}>
        <Icon name="image-outline" size={40} color={COLORS.textSecondary} />
        <AppText variant="label" align="center" isCompact>
          {COMMON_STRINGS.missingPhoto}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary} align="center" isCompact>
          {EDITOR_STRINGS.missingPhotoMessage}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Pressable accessible={false} focusable={false} onPress={onOpen} style={StyleSheet.absoluteFill}>
        <Image
          testID="record-photo"
          source={{ uri: fileSystem.getImageUri(photoPath) }}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={onMissing}
        />
      </Pressable>
      <View style={styles.controls}>
        <View style={styles.caption}>
          {isCarryOverUnchanged && <CarryOverCaption carryOver={carryOver} />}
        </View>
        <OverlayIconButton icon="expand-outline" label={EDITOR_STRINGS.openPhoto} onPress={onOpen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', backgroundColor: COLORS.primarySurface, overflow: 'hidden' },
  missing: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.xl },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  caption: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
});
