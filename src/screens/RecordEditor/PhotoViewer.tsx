import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DarkScreen } from '../../components/DarkScreen';
import { layoutStyles } from '../../components/layoutStyles';
import { Overlay } from '../../components/Overlay';
import { OverlayIconButton } from '../../components/OverlayIconButton';
import { CAMERA_STRINGS } from '../../data/strings/capture';
import { COMMON_STRINGS } from '../../data/strings/common';
import { PHOTO_VIEWER_STRINGS } from '../../data/strings/recordEditor';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { classifyPhoto } from '../../operations/classifyPhoto';
import { FramedPhoto, type FramedPhotoHandle } from './FramedPhoto';
import { SuggestionChips } from './SuggestionChips';
import type { RecordForm } from './useRecordForm';

const ZOOM_STEP_FACTOR = 1.6;

interface PhotoViewerProps {
  form: RecordForm;
  onClose(): void;
}

/** The full-screen photo. Classifying the framed region replaces the form's suggestions. */
export function PhotoViewer({ form, onClose }: PhotoViewerProps): ReactElement {
  const runtime = useAppRuntime();
  const action = useAsyncAction();
  const photoRef = useRef<FramedPhotoHandle>(null);
  const [hasClassified, setHasClassified] = useState(false);
  const { photoPath, insectGroup, suggestions } = form.values;

  async function classifyRegion(): Promise<void> {
    form.updateEdits({ suggestions: await classifyPhoto(runtime, photoPath, photoRef.current?.getRegion()) });
    setHasClassified(true);
  }

  function selectGroup(displayName: string): void {
    form.updateEdits({ insectGroup: displayName });
    onClose();
  }

  function getMessage(): string {
    if (action.isRunning) {
      return PHOTO_VIEWER_STRINGS.classifying;
    }
    if (!hasClassified) {
      return PHOTO_VIEWER_STRINGS.hint;
    }
    return suggestions.length > 0 ? PHOTO_VIEWER_STRINGS.suggestionNote : PHOTO_VIEWER_STRINGS.noSuggestion;
  }

  useAnnouncement(getMessage());

  return (
    <Overlay
      label={PHOTO_VIEWER_STRINGS.title}
      onClose={onClose}
      onBackdropPress={onClose}
      contentStyle={null}
    >
      <DarkScreen title={PHOTO_VIEWER_STRINGS.title} closeLabel={COMMON_STRINGS.close} onClose={onClose}>
        <View style={layoutStyles.fill}>
          <FramedPhoto ref={photoRef} uri={runtime.services.fileSystem.getImageUri(photoPath)} />
          {hasClassified && !action.isRunning && (
            <View style={styles.chips}>
              <SuggestionChips suggestions={suggestions} insectGroup={insectGroup} onSelect={selectGroup} />
            </View>
          )}
        </View>
        <View style={[layoutStyles.column, styles.controls]}>
          <View style={[layoutStyles.row, styles.zoomRow]}>
            <OverlayIconButton
              icon="remove"
              label={CAMERA_STRINGS.zoomOut}
              color={COLORS.textPrimary}
              onPress={() => photoRef.current?.zoomBy(1 / ZOOM_STEP_FACTOR)}
            />
            <AppText
              variant="caption"
              color={COLORS.onPrimary}
              align="center"
              isCompact
              style={layoutStyles.fill}
            >
              {getMessage()}
            </AppText>
            <OverlayIconButton
              icon="add"
              label={CAMERA_STRINGS.zoomIn}
              color={COLORS.textPrimary}
              onPress={() => photoRef.current?.zoomBy(ZOOM_STEP_FACTOR)}
            />
          </View>
          <Button
            label={PHOTO_VIEWER_STRINGS.classify}
            icon="search"
            isBusy={action.isRunning}
            onPress={() => action.run(classifyRegion)}
          />
        </View>
      </DarkScreen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  chips: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.sm,
    alignItems: 'center',
  },
  controls: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  // Holds three lines, so that a new message does not resize the photo and reset its zoom.
  zoomRow: { height: MIN_TOUCH_SIZE + SPACING.xxxl },
});
