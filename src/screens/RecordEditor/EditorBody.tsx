import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN } from '../../../constants/spacing';
import type { Size } from '../../../types/services';
import { layoutStyles } from '../../components/layoutStyles';
import { applyPickerDate, toPickerDate } from '../../domain/pickerDate';
import { useAppServices } from '../../hooks/useAppRuntime';
import { EditorBanners } from './EditorBanners';
import { EditorFields } from './EditorFields';
import { EditorPhoto } from './EditorPhoto';
import { PhotoViewer } from './PhotoViewer';
import type { FieldScroll } from './useFieldScroll';
import type { RecordForm } from './useRecordForm';

/** At this height for its width, a cropped portrait photo still shows all of the camera's framing guide. */
const PHOTO_HEIGHT_RATIO = 2 / 3;
const MIN_PHOTO_HEIGHT = 120;
const BANNER_HEIGHT = 52;

/** The window height that the bars, banners and chips need. The photo gets at most the rest. */
const RESERVED_HEIGHT = 420;

/** The space between the caret and the footer, for one row of completions. */
const COMPLETION_CLEARANCE = 76;

/** The time banner takes its height from the photo, so that the flower name stays visible below two banners. */
function getPhotoHeight(windowSize: Size, hasTimeBanner: boolean): number {
  const idealHeight = Math.min(windowSize.width, MAX_CONTENT_WIDTH) * PHOTO_HEIGHT_RATIO;
  const height = Math.min(idealHeight, windowSize.height - RESERVED_HEIGHT);
  return Math.max(MIN_PHOTO_HEIGHT, hasTimeBanner ? height - BANNER_HEIGHT : height);
}

interface EditorBodyProps {
  form: RecordForm;
  fieldScroll: FieldScroll;
  isLocating: boolean;
  footerHeight: number;
}

/** The photo and the fields: in one scrolling column, or side by side in a landscape window. */
export function EditorBody({ form, fieldScroll, isLocating, footerHeight }: EditorBodyProps): ReactElement {
  const { DateTimePicker } = useAppServices();
  const { width, height } = useWindowDimensions();
  const { scrollViewRef, trackFields, scrollToField } = fieldScroll;
  const [isPhotoMissing, setIsPhotoMissing] = useState(false);
  const [isViewingPhoto, setIsViewingPhoto] = useState(false);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const isLandscape = width > height;

  function confirmTime(pickerDate: Date): void {
    form.updateEdits({
      observedAt: applyPickerDate(form.values.observedAt, pickerDate),
      timeSource: 'manual',
    });
    setIsPickingTime(false);
  }

  const photoHeight = getPhotoHeight({ width, height }, form.values.timeSource === 'manual-needed');
  const stackedStyle = [{ height: photoHeight }, width > MAX_CONTENT_WIDTH && styles.insetPhoto];
  const photo = (
    <EditorPhoto
      form={form}
      isMissing={isPhotoMissing}
      contentFit={isLandscape ? 'contain' : 'cover'}
      style={isLandscape ? styles.sidePhoto : stackedStyle}
      onMissing={() => setIsPhotoMissing(true)}
      onOpen={() => setIsViewingPhoto(true)}
    />
  );

  return (
    <View style={styles.body}>
      {isLandscape && photo}
      <View style={layoutStyles.fill}>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + COMPLETION_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <EditorBanners
            form={form}
            isLocating={isLocating}
            onEnterPosition={() => scrollToField('latitudeText')}
            onCheckTime={() => setIsPickingTime(true)}
          />
          {!isLandscape && photo}
          <EditorFields
            form={form}
            trackFields={trackFields}
            onFrameInsect={isPhotoMissing ? undefined : () => setIsViewingPhoto(true)}
            onEditTime={() => setIsPickingTime(true)}
          />
        </KeyboardAwareScrollView>
      </View>
      {isViewingPhoto && <PhotoViewer form={form} onClose={() => setIsViewingPhoto(false)} />}
      {isPickingTime && (
        <DateTimePicker
          mode="datetime"
          initialValue={toPickerDate(form.values.observedAt)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  insetPhoto: { width: MAX_CONTENT_WIDTH - 2 * SCREEN_MARGIN, alignSelf: 'center', borderRadius: RADII.card },
  sidePhoto: { flex: 1, marginLeft: SCREEN_MARGIN, marginBottom: SCREEN_MARGIN, borderRadius: RADII.card },
});
