import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SCREEN_MARGIN, SPACING } from '../../../constants/spacing';
import type { InsectField } from '../../../types/models';
import type { NetworkNode } from '../../../types/network';
import { AppText } from '../../components/AppText';
import { InsectFieldTabs } from '../../components/InsectFieldTabs';
import { Screen } from '../../components/Screen';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { TABLE_STRINGS } from '../../data/strings/summary';
import { buildInteractionTable } from '../../domain/summary/interactionTable';
import type { ScreenProps } from '../../navigation/routes';
import { TableCard } from './TableCard';

export function InteractionTableScreen({ navigation, route }: ScreenProps<'InteractionTable'>): ReactElement {
  const { surveyId } = route.params;

  function openRecords(field: InsectField, plant: NetworkNode, insect: NetworkNode): void {
    navigation.navigate('RecordList', {
      surveyId,
      title: NETWORK_STRINGS.formatPair(plant.name, insect.name),
      filter: { nameKeys: { flowerName: plant.key, [field]: insect.key } },
    });
  }

  return (
    <Screen title={TABLE_STRINGS.title}>
      <InsectFieldTabs surveyId={surveyId} analyseNetwork={buildInteractionTable}>
        {({ field, network: { excludedRecordCount }, result: table }) => (
          <View style={styles.content}>
            <TableCard table={table} onPressPair={(plant, insect) => openRecords(field, plant, insect)} />
            <AppText variant="caption" color={COLORS.textSecondary} align="center" isCompact>
              {TABLE_STRINGS.hint}
              {excludedRecordCount > 0 && `\n${NETWORK_STRINGS.formatExcluded(excludedRecordCount)}`}
            </AppText>
          </View>
        )}
      </InsectFieldTabs>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
