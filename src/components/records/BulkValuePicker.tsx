import { useState, type ReactElement } from 'react';

import type { ObservationChanges } from '../../../types/models';
import { BEHAVIOUR_LABELS, COMMON_STRINGS, FIELD_LABELS, WEATHER_LABELS } from '../../data/strings/common';
import { SELECTION_STRINGS } from '../../data/strings/records';
import type { IconName } from '../Icon';
import { InsectGroupSheet } from '../InsectGroupSheet';
import { ListRow } from '../ListRow';
import { BEHAVIOUR_OPTIONS, OptionTiles, WEATHER_OPTIONS } from '../OptionTiles';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { NameDialog } from './NameDialog';

type BulkField = keyof typeof FIELD_LABELS;

const FIELD_ROWS: { field: BulkField; icon: IconName }[] = [
  { field: 'flowerName', icon: 'flower-outline' },
  { field: 'insectName', icon: 'bug-outline' },
  { field: 'insectGroup', icon: 'apps-outline' },
  { field: 'behaviour', icon: 'water-outline' },
  { field: 'weather', icon: 'sunny-outline' },
];

export interface BulkValue {
  changes: ObservationChanges;
  fieldLabel: string;
  valueLabel: string;
}

interface BulkValuePickerProps {
  surveyId: string;
  onPick(value: BulkValue): void;
  onClose(): void;
}

/** Asks for a field and then for its new value. */
export function BulkValuePicker({ surveyId, onPick, onClose }: BulkValuePickerProps): ReactElement {
  const [field, setField] = useState<BulkField | null>(null);

  if (field === null) {
    return (
      <Sheet title={SELECTION_STRINGS.fieldPickerTitle} onClose={onClose}>
        <RowGroup>
          {FIELD_ROWS.map((row) => (
            <ListRow
              key={row.field}
              icon={row.icon}
              label={FIELD_LABELS[row.field]}
              onPress={() => setField(row.field)}
            />
          ))}
        </RowGroup>
      </Sheet>
    );
  }

  const fieldLabel = FIELD_LABELS[field];
  function pickValue(changes: ObservationChanges, valueLabel: string | null): void {
    onPick({ changes, fieldLabel, valueLabel: valueLabel ?? '' });
  }

  switch (field) {
    case 'flowerName':
    case 'insectName':
      return (
        <NameDialog
          title={SELECTION_STRINGS.nameDialogTitle}
          field={field}
          surveyId={surveyId}
          initialText=""
          confirmLabel={COMMON_STRINGS.confirm}
          onSubmit={(name) => pickValue({ [field]: name }, name)}
          onCancel={onClose}
        />
      );
    case 'insectGroup':
      return (
        <InsectGroupSheet
          insectGroup={null}
          onSelect={(insectGroup) => pickValue({ insectGroup }, insectGroup)}
          onClose={onClose}
        />
      );
    case 'behaviour':
      return (
        <Sheet title={fieldLabel} onClose={onClose}>
          <OptionTiles
            options={BEHAVIOUR_OPTIONS}
            selectedValues={[]}
            onPress={(behaviour) => pickValue({ behaviour }, BEHAVIOUR_LABELS[behaviour])}
          />
        </Sheet>
      );
    case 'weather':
      return (
        <Sheet title={fieldLabel} onClose={onClose}>
          <OptionTiles
            options={WEATHER_OPTIONS}
            selectedValues={[]}
            onPress={(weather) => pickValue({ weather }, WEATHER_LABELS[weather])}
          />
        </Sheet>
      );
  }
}
