import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_MEMO_LENGTH } from '../../../constants/limits';
import { SPACING } from '../../../constants/spacing';
import { layoutStyles } from '../../components/layoutStyles';
import { NameInput } from '../../components/NameInput';
import { BEHAVIOUR_OPTIONS, OptionTiles, WEATHER_OPTIONS } from '../../components/OptionTiles';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { CARRY_OVER_STRINGS } from '../../data/strings/capture';
import { FIELD_LABELS } from '../../data/strings/common';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { countCodePoints } from '../../domain/names';
import { DetailRows } from './DetailRows';
import { GroupMismatchBanner } from './GroupMismatchBanner';
import { GroupSection } from './GroupSection';
import { PositionSection } from './PositionSection';
import type { FieldScroll } from './useFieldScroll';
import type { RecordForm } from './useRecordForm';

interface EditorFieldsProps {
  form: RecordForm;
  trackFields: FieldScroll['trackFields'];
  onFrameInsect?(): void;
  onEditTime(): void;
}

/** The sections of the form. Each is a direct child of the scroll view, as `trackFields` requires. */
export function EditorFields({
  form,
  trackFields,
  onFrameInsect,
  onEditTime,
}: EditorFieldsProps): ReactElement {
  const { values, errors, updateEdits } = form;
  const { surveyId, insectGroup } = values;
  // A group that one dictionary insect filled is replaced by the next, unlike one that the user chose.
  const [filledGroup, setFilledGroup] = useState<string | null>(null);
  const carryOver = form.draft.origin?.carryOver;
  const isFlowerCarriedOver = values.flowerName !== '' && values.flowerName === carryOver?.flowerName;
  const isWeatherCarriedOver = values.weather !== 'unknown' && values.weather === carryOver?.weather;

  function fillGroup(displayName: string): void {
    if (insectGroup === null || insectGroup === filledGroup) {
      setFilledGroup(displayName);
      updateEdits({ insectGroup: displayName });
    }
  }

  return (
    <>
      <View style={styles.section}>
        <GroupSection form={form} onFrameInsect={onFrameInsect} />
      </View>
      <View style={styles.section} onLayout={(event) => trackFields(event, 'flowerName')}>
        <NameInput
          field="flowerName"
          surveyId={surveyId}
          insectGroup={insectGroup}
          initialText={values.flowerName}
          hint={isFlowerCarriedOver ? CARRY_OVER_STRINGS.hint : undefined}
          errorMessage={errors.flowerName}
          onChangeText={(flowerName) => updateEdits({ flowerName })}
        />
      </View>
      <View style={styles.section} onLayout={(event) => trackFields(event, 'insectName')}>
        <NameInput
          field="insectName"
          surveyId={surveyId}
          insectGroup={insectGroup}
          initialText={values.insectName}
          hint={values.insectName === '' ? EDITOR_STRINGS.insectNameHint : undefined}
          errorMessage={errors.insectName}
          onChangeText={(insectName) => updateEdits({ insectName })}
          onSelectGroup={fillGroup}
        />
        <GroupMismatchBanner form={form} />
      </View>
      <View style={styles.section}>
        <SectionLabel label={EDITOR_STRINGS.behaviourLabel} />
        <OptionTiles
          options={BEHAVIOUR_OPTIONS}
          selectedValues={[values.behaviour]}
          onPress={(behaviour) => updateEdits({ behaviour })}
        />
      </View>
      <View style={styles.section}>
        <SectionLabel
          label={FIELD_LABELS.weather}
          hint={isWeatherCarriedOver ? CARRY_OVER_STRINGS.hint : undefined}
        />
        <OptionTiles
          options={WEATHER_OPTIONS}
          selectedValues={[values.weather]}
          onPress={(weather) => updateEdits({ weather })}
        />
      </View>
      <View style={styles.section} onLayout={(event) => trackFields(event, 'memo')}>
        <TextField
          label={EDITOR_STRINGS.memoLabel}
          hint={`${countCodePoints(values.memo)} / ${MAX_MEMO_LENGTH}`}
          placeholder={EDITOR_STRINGS.memoPlaceholder}
          defaultValue={values.memo}
          errorMessage={errors.memo}
          multiline
          onChangeText={(memo) => updateEdits({ memo })}
        />
      </View>
      <View style={styles.section}>
        <DetailRows form={form} onEditTime={onEditTime} />
      </View>
      <View
        style={styles.lastSection}
        onLayout={(event) => trackFields(event, 'latitudeText', 'longitudeText')}
      >
        <PositionSection form={form} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { ...layoutStyles.column, gap: SPACING.sm, paddingTop: SPACING.lg },
  lastSection: { ...layoutStyles.column, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
});
