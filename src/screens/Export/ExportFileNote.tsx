import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { EXPORT_STRINGS } from '../../data/strings/export';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { ExportPlan } from '../../operations/export/exportRequest';
import { getExportFileName } from '../../operations/exportFiles';

/** The name and content of the file that the export will create. */
export function ExportFileNote({ plan }: { plan: ExportPlan }): ReactElement {
  const runtime = useAppRuntime();
  return (
    <View accessible style={styles.note}>
      <AppText>{getExportFileName(runtime, plan.baseName, plan.extension)}</AppText>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {EXPORT_STRINGS.formatFileNote(plan.recordCount)}
      </AppText>
      {plan.excludedRecordCount > 0 && (
        <AppText variant="caption" color={COLORS.warningText}>
          {EXPORT_STRINGS.formatExcludedNote(plan.excludedRecordCount)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    padding: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.memoOutline,
    backgroundColor: COLORS.memoSurface,
  },
});
