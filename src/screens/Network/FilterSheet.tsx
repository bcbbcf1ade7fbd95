import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { BEHAVIOUR_OPTIONS, OptionTiles, WEATHER_OPTIONS } from '../../components/OptionTiles';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { NETWORK_FILTER_STRINGS as STRINGS } from '../../data/strings/network';
import { formatFullDate } from '../../domain/dateTime';
import {
  isFilterActive,
  setDateBound,
  type DateBound,
  type NetworkFilter,
} from '../../domain/network/filterConditions';
import { toPickerDate } from '../../domain/pickerDate';
import { useAppServices } from '../../hooks/useAppRuntime';
import { useToday } from '../../hooks/useToday';
import { EMPTY_FILTER } from '../../store/networkSlice';
import { useLatestRecord } from './useLatestRecord';

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

interface FilterSheetProps {
  surveyId: string;
  filter: NetworkFilter;
  /** Called on each change, so that closing the sheet loses nothing. */
  onChange(filter: NetworkFilter): void;
  onClose(): void;
}

export function FilterSheet({ surveyId, filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { DateTimePicker } = useAppServices();
  const today = useToday();
  const latestDate = useLatestRecord(surveyId)?.observedAt ?? today;
  const [pickedBound, setPickedBound] = useState<DateBound | null>(null);
  const { startDate, endDate, behaviours = [], weathers = [] } = filter;

  return (
    <Sheet
      title={STRINGS.title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={STRINGS.reset}
            variant="outlined"
            isDisabled={!isFilterActive(filter)}
            onPress={() => onChange(EMPTY_FILTER)}
          />
          <Button label={STRINGS.done} onPress={onClose} />
        </ButtonRow>
      }
    >
      <SectionLabel label={STRINGS.dates} />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          label={STRINGS.startDate}
          value={startDate ? formatFullDate(startDate) : STRINGS.noStartDate}
          onPress={() => setPickedBound('startDate')}
        />
        <ListRow
          icon="calendar-outline"
          label={STRINGS.endDate}
          value={endDate ? formatFullDate(endDate) : STRINGS.noEndDate}
          onPress={() => setPickedBound('endDate')}
        />
      </RowGroup>
      <SectionLabel label={BEHAVIOUR_OPTIONS.label} hint={STRINGS.multipleChoiceHint} />
      <OptionTiles
        options={BEHAVIOUR_OPTIONS}
        role="checkbox"
        selectedValues={behaviours}
        onPress={(value) => onChange({ ...filter, behaviours: toggleValue(behaviours, value) })}
      />
      <SectionLabel label={WEATHER_OPTIONS.label} hint={STRINGS.multipleChoiceHint} />
      <OptionTiles
        options={WEATHER_OPTIONS}
        role="checkbox"
        selectedValues={weathers}
        onPress={(value) => onChange({ ...filter, weathers: toggleValue(weathers, value) })}
      />
      {pickedBound && (
        <DateTimePicker
          mode="date"
          initialValue={toPickerDate(filter[pickedBound] ?? latestDate)}
          onConfirm={(date) => {
            setPickedBound(null);
            onChange(setDateBound(filter, pickedBound, lightFormat(date, 'yyyy-MM-dd')));
          }}
          onCancel={() => setPickedBound(null)}
        />
      )}
    </Sheet>
  );
}
