import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import type { PositionInput } from '../../../types/capture';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { layoutStyles } from '../../components/layoutStyles';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { CAMERA_STRINGS, LOCATION_STRINGS } from '../../data/strings/capture';
import { POSITION_STRINGS } from '../../data/strings/recordEditor';
import {
  hasSameText,
  isPositionEmpty,
  parsePosition,
  splitCoordinatePair,
  toPositionInput,
} from '../../domain/positionInput';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { getCurrentLocation } from '../../operations/positionFix';
import type { RecordForm } from './useRecordForm';

/** The only keyboards that have both a minus sign and a decimal point. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const COORDINATE_FIELDS = [
  { field: 'latitudeText', label: POSITION_STRINGS.latitude },
  { field: 'longitudeText', label: POSITION_STRINGS.longitude },
] as const;

export function PositionSection({ form }: { form: RecordForm }): ReactElement {
  const runtime = useAppRuntime();
  const action = useAsyncAction();
  const isNarrow = useIsNarrowLayout();
  const { position } = form.values;
  const location = parsePosition(position);
  const keystrokeCountRef = useRef(0);
  // The inputs are uncontrolled. They are remounted with `shown` when the position changes other than by typing.
  const [shown, setShown] = useState({ position, revision: 0 });
  const [typedPosition, setTypedPosition] = useState(position);
  if (!hasSameText(position, typedPosition)) {
    setTypedPosition(position);
    setShown({ position, revision: shown.revision + 1 });
  }

  function typeCoordinate(field: 'latitudeText' | 'longitudeText', text: string): void {
    const typed: PositionInput = { ...position, [field]: text, accuracyM: null, source: 'manual' };
    // Emptying the fields of a record without a position is not an edit, so a pending fix can still fill them.
    const isEdit = !isPositionEmpty(typed) || form.draft.observation.locationSource !== 'none';
    keystrokeCountRef.current += 1;
    setTypedPosition(typed);
    form.updateEdits({ position: isEdit ? typed : undefined });
  }

  function splitPastedPair(): void {
    const splitPosition = splitCoordinatePair(position);
    if (splitPosition !== position) {
      form.updateEdits({ position: splitPosition });
    }
  }

  async function fillCurrentPosition(): Promise<void> {
    const keystrokeCount = keystrokeCountRef.current;
    const location = await getCurrentLocation(runtime);
    if (keystrokeCountRef.current === keystrokeCount) {
      form.updateEdits({ position: toPositionInput(location) });
    }
  }

  return (
    <View style={styles.section}>
      <SectionLabel
        label={POSITION_STRINGS.label}
        action={
          <TextButton
            icon="locate"
            label={action.isRunning ? POSITION_STRINGS.locating : POSITION_STRINGS.useCurrent}
            isDisabled={action.isRunning}
            onPress={() => action.run(fillCurrentPosition)}
          />
        }
      />
      {action.errorMessage && (
        <Banner
          tone="error"
          message={action.errorMessage}
          action={
            action.errorMessage === LOCATION_STRINGS.denied && (
              <TextButton
                label={CAMERA_STRINGS.openSettings}
                color={COLORS.error}
                onPress={runtime.services.openSystemSettings}
              />
            )
          }
        />
      )}
      <View key={shown.revision} style={[styles.fields, !isNarrow && styles.sideBySide]}>
        {COORDINATE_FIELDS.map(({ field, label }) => (
          <View key={field} style={[styles.section, !isNarrow && layoutStyles.fill]}>
            <AppText variant="caption" color={COLORS.textSecondary} aria-hidden>
              {label}
            </AppText>
            <TextField
              label={label}
              isLabelHidden
              placeholder={POSITION_STRINGS.placeholders[field]}
              defaultValue={shown.position[field]}
              errorMessage={form.errors[field]}
              keyboardType={SIGNED_KEYBOARD_TYPE}
              autoCorrect={false}
              returnKeyType="done"
              onChangeText={(text) => typeCoordinate(field, text)}
              onBlur={splitPastedPair}
            />
          </View>
        ))}
      </View>
      {location.locationSource !== 'none' && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {POSITION_STRINGS.formatSource(location.locationSource, location.locationAccuracyM)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  fields: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
});
