import type { ReactElement } from 'react';

import { COLORS } from '../../../constants/colors';
import { Banner } from '../../components/Banner';
import { TextButton } from '../../components/TextButton';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';
import { findDictionaryGroup } from '../../domain/dictionary';
import { findGroupKey } from '../../domain/names';
import type { RecordForm } from './useRecordForm';

/** Offers the dictionary's group when the record has a different bundled group. */
export function GroupMismatchBanner({ form }: { form: RecordForm }): ReactElement | null {
  const { insectName, insectGroup } = form.values;
  const dictionaryGroup = findDictionaryGroup(insectName);
  if (dictionaryGroup === null || findGroupKey(insectGroup) === null || dictionaryGroup === insectGroup) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={EDITOR_STRINGS.formatGroupMismatch(dictionaryGroup)}
      action={
        <TextButton
          label={EDITOR_STRINGS.fixGroup}
          color={COLORS.warningText}
          onPress={() => form.updateEdits({ insectGroup: dictionaryGroup })}
        />
      }
    />
  );
}
