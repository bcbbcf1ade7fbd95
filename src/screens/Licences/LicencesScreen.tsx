import { useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import licenceData from '../../../assets/licences.json';
import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { LICENCE_SECTION_KEYS, type LicenceEntry } from '../../../types/licences';
import { AppText } from '../../components/AppText';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { LICENCE_SECTION_LABELS, LICENCE_STRINGS } from '../../data/strings/settings';

const SECTIONS = LICENCE_SECTION_KEYS.map((key) => ({ key, data: licenceData.sections[key] }));

function LicenceSheet({ entry, onClose }: { entry: LicenceEntry; onClose(): void }): ReactElement {
  return (
    <Sheet title={entry.name} onClose={onClose}>
      {entry.paragraphIndexes.map((paragraphIndex, position) => (
        <AppText key={position} variant="caption" accessibilityLanguage="en" selectable>
          {licenceData.paragraphs[paragraphIndex]}
        </AppText>
      ))}
    </Sheet>
  );
}

export function LicencesScreen(): ReactElement {
  const [openEntry, setOpenEntry] = useState<LicenceEntry | null>(null);
  return (
    <Screen title={LICENCE_STRINGS.title}>
      <SectionList
        sections={SECTIONS}
        keyExtractor={(entry) => entry.name}
        initialNumToRender={24}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[layoutStyles.column, styles.content]}
        ListHeaderComponent={<AppText color={COLORS.textSecondary}>{LICENCE_STRINGS.intro}</AppText>}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionLabel label={LICENCE_SECTION_LABELS[section.key]} />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow label={item.name} description={item.licence} onPress={() => setOpenEntry(item)} />
          </View>
        )}
      />
      {openEntry && <LicenceSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  sectionHeader: { paddingTop: SPACING.xxl, paddingBottom: SPACING.xs },
  row: { borderBottomWidth: 1, borderBottomColor: COLORS.outline },
});
