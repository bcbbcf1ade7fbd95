import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../../constants/colors';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '../../../constants/spacing';
import { CountBarList } from '../../components/CountBarList';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { toRecordFilter, type Selection } from '../../domain/network/selection';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { NetworkView } from '../../operations/loadNetworkView';
import type { SelectionDescription, SelectionRow } from './describeSelection';
import { SelectionHeader } from './SelectionHeader';
import { useLatestRecord } from './useLatestRecord';

/** A flower can have hundreds of partners. Mounting them all would delay the response to a tap. */
const INITIAL_ROW_COUNT = 20;

interface SelectionRowsProps {
  rows: SelectionRow[];
  onSelect(selection: Selection): void;
}

function SelectionRows({ rows, onSelect }: SelectionRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, INITIAL_ROW_COUNT);
  const hiddenCount = rows.length - shownRows.length;
  return (
    <>
      <CountBarList items={shownRows} onPressItem={(row) => onSelect(row.target)} />
      {hiddenCount > 0 && (
        <TextButton
          label={NETWORK_STRINGS.formatShowMore(hiddenCount)}
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

interface SelectionPanelProps {
  surveyId: string;
  view: NetworkView;
  description: SelectionDescription;
  onSelect(selection: Selection | null): void;
  onOpenRecords(): void;
}

/** A sheet without a backdrop, so that the diagram above it stays usable. */
export function SelectionPanel({
  surveyId,
  view,
  description,
  onSelect,
  onOpenRecords,
}: SelectionPanelProps): ReactElement {
  const { selection, title, summary, rows } = description;
  const insets = useSafeAreaInsets();
  const filter = useMemo(() => toRecordFilter(selection, view.insectField, view.filter), [selection, view]);
  const latestRecord = useLatestRecord(surveyId, filter);
  const closePanel = (): void => onSelect(null);
  useAndroidBackButton(closePanel);
  useAnnouncement(`${title}、${summary}`);

  return (
    <View style={[styles.panel, { marginBottom: -insets.bottom }]} onAccessibilityEscape={closePanel}>
      <ScrollView
        key={JSON.stringify(selection)}
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}
      >
        <SelectionHeader
          description={description}
          photoPath={latestRecord?.photoPath ?? null}
          onOpenRecords={onOpenRecords}
        />
        <SelectionRows rows={rows} onSelect={onSelect} />
      </ScrollView>
      <Touchable label={NETWORK_STRINGS.clearSelection} onPress={closePanel} style={styles.closeButton}>
        <Icon name="chevron-down" color={COLORS.textSecondary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '46%',
    alignSelf: 'center',
    marginTop: SPACING.sm,
    paddingTop: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
    boxShadow: `0 -2px 12px ${COLORS.shadow}`,
  },
  content: { paddingHorizontal: SCREEN_MARGIN },
  closeButton: {
    position: 'absolute',
    alignSelf: 'center',
    width: 2 * MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    top: 0,
    alignItems: 'center',
    paddingTop: SPACING.xxs,
  },
});
