import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import type { SqlConnection } from '../../../types/services';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { COMMON_STRINGS, FIELD_LABELS } from '../../data/strings/common';
import { NAME_MANAGER_STRINGS } from '../../data/strings/records';
import { listSurveyNames, type SurveyName } from '../../database/nameQueries';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { RenameFlow } from './RenameFlow';

const FIELD_OPTIONS = [
  { value: 'flowerName', label: FIELD_LABELS.flowerName },
  { value: 'insectName', label: FIELD_LABELS.insectName },
] as const;

interface NameListProps {
  surveyId: string;
  field: 'flowerName' | 'insectName';
}

function NameList({ surveyId, field }: NameListProps): ReactElement {
  const query = useQuery(
    useCallback((sql: SqlConnection) => listSurveyNames(sql, surveyId, field), [surveyId, field]),
    surveyId,
  );
  const [source, setSource] = useState<SurveyName | null>(null);

  function renderName({ item }: { item: SurveyName }): ReactElement {
    return (
      <View style={[layoutStyles.column, styles.row]}>
        <RowGroup>
          <ListRow
            icon={field === 'flowerName' ? 'flower-outline' : 'bug-outline'}
            label={item.name}
            description={
              item.variants.length > 1 ? NAME_MANAGER_STRINGS.formatVariants(item.variants) : undefined
            }
            value={COMMON_STRINGS.formatCount(item.recordCount)}
            onPress={() => setSource(item)}
          />
        </RowGroup>
      </View>
    );
  }

  return (
    <QueryView query={query}>
      {(surveyNames) =>
        surveyNames.length === 0 ? (
          <EmptyState
            bubbleText={NAME_MANAGER_STRINGS.emptyBubble}
            title={NAME_MANAGER_STRINGS.emptyTitle}
            message={NAME_MANAGER_STRINGS.emptyMessage}
          />
        ) : (
          <>
            <FlashList
              data={surveyNames}
              keyExtractor={(surveyName) => surveyName.key}
              renderItem={renderName}
            />
            {source && (
              <RenameFlow
                surveyId={surveyId}
                field={field}
                source={source}
                surveyNames={surveyNames}
                onClose={() => setSource(null)}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}

export function NameManagerScreen({ route }: ScreenProps<'NameManager'>): ReactElement {
  const [field, setField] = useState<NameListProps['field']>('flowerName');
  return (
    <Screen title={NAME_MANAGER_STRINGS.title}>
      <View style={[layoutStyles.column, styles.header]}>
        <SegmentedControl options={FIELD_OPTIONS} value={field} onChange={setField} />
        <AppText variant="caption" color={COLORS.textSecondary}>
          {NAME_MANAGER_STRINGS.introduction}
        </AppText>
      </View>
      <NameList key={field} surveyId={route.params.surveyId} field={field} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { paddingBottom: SPACING.sm },
});
