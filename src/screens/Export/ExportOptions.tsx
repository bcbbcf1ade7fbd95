import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/spacing';
import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/ListRow';
import { RadioCard } from '../../components/RadioCard';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EXPORT_FORMAT_STRINGS, EXPORT_STRINGS } from '../../data/strings/export';
import { INSECT_FIELD_OPTIONS } from '../../data/strings/network';
import { EXPORT_FORMATS, type ExportFormat, type ExportRequest } from '../../operations/export/exportRequest';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  records: 'list-outline',
  archive: 'archive-outline',
  matrix: 'grid-outline',
  darwinCore: 'flask-outline',
};

interface ExportOptionsProps {
  request: ExportRequest;
  onChange(changes: Partial<ExportRequest>): void;
}

/** The format and its option. The matrix holds no positions, so it has no position switch. */
export function ExportOptions({ request, onChange }: ExportOptionsProps): ReactElement {
  const omissionNote =
    request.format === 'archive' ? EXPORT_STRINGS.archiveLocationOmitted : EXPORT_STRINGS.locationOmitted;
  return (
    <>
      <View role="radiogroup" aria-label={EXPORT_STRINGS.formatLabel} style={styles.section}>
        <SectionLabel label={EXPORT_STRINGS.formatLabel} />
        {EXPORT_FORMATS.map((format) => (
          <RadioCard
            key={format}
            {...EXPORT_FORMAT_STRINGS[format]}
            icon={FORMAT_ICONS[format]}
            isSelected={format === request.format}
            onPress={() => onChange({ format })}
          />
        ))}
      </View>
      {request.format === 'matrix' ? (
        <View style={styles.section}>
          <SectionLabel label={EXPORT_STRINGS.matrixColumnsLabel} />
          <SegmentedControl
            options={INSECT_FIELD_OPTIONS}
            value={request.insectField}
            onChange={(insectField) => onChange({ insectField })}
          />
        </View>
      ) : (
        <RowGroup>
          <SwitchRow
            icon="location-outline"
            label={EXPORT_STRINGS.includeLocation}
            description={request.includesLocation ? undefined : omissionNote}
            value={request.includesLocation}
            onChange={(includesLocation) => onChange({ includesLocation })}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
