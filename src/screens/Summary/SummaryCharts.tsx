import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { COLORS } from '../../../constants/colors';
import type { NameField } from '../../../types/models';
import { CountBarList, type CountBarItem } from '../../components/CountBarList';
import { ExpandableList } from '../../components/ExpandableList';
import { GROUP_SPRITES, SPRITES } from '../../data/sprites';
import { SUMMARY_STRINGS } from '../../data/strings/summary';
import { getInsectColor } from '../../domain/network/scales';
import { buildDayColumns, buildHourColumns } from '../../domain/summary/chartColumns';
import { buildChartNotes } from '../../domain/summary/chartNotes';
import type { GroupCount, NameCount, SurveySummary } from '../../domain/summary/surveySummary';
import { ChartCard } from './ChartCard';
import { ColumnChart } from './ColumnChart';

function toGroupBar({ key, name, recordCount, groupKey }: GroupCount): CountBarItem {
  return {
    key,
    name,
    count: recordCount,
    sprite: GROUP_SPRITES[groupKey ?? 'other'],
    color: getInsectColor(groupKey),
  };
}

function toFlowerBar({ key, name, recordCount }: NameCount): CountBarItem {
  return { key, name, count: recordCount, sprite: SPRITES.iconFlower, color: COLORS.plant };
}

interface SummaryChartsProps {
  surveyId: string;
  summary: SurveySummary;
}

/** Memoised, because the screen renders again at each step of a report's progress. */
export const SummaryCharts = memo(function SummaryCharts({
  surveyId,
  summary,
}: SummaryChartsProps): ReactElement {
  const navigation = useNavigation();
  const notes = buildChartNotes(summary);

  function openRecords(field: NameField, { key, name }: CountBarItem): void {
    navigation.navigate('RecordList', { surveyId, title: name, filter: { nameKeys: { [field]: key } } });
  }

  return (
    <>
      <ChartCard title={SUMMARY_STRINGS.groupsTitle} note={notes.groups}>
        <ExpandableList items={summary.groups.map(toGroupBar)}>
          {(bars) => <CountBarList items={bars} onPressItem={(bar) => openRecords('insectGroup', bar)} />}
        </ExpandableList>
      </ChartCard>
      <ChartCard title={SUMMARY_STRINGS.hoursTitle} note={notes.times}>
        <ColumnChart columns={buildHourColumns(summary.hours)} />
      </ChartCard>
      <ChartCard title={SUMMARY_STRINGS.flowersTitle} note={notes.flowers}>
        <ExpandableList items={summary.flowers.map(toFlowerBar)}>
          {(bars) => <CountBarList items={bars} onPressItem={(bar) => openRecords('flowerName', bar)} />}
        </ExpandableList>
      </ChartCard>
      <ChartCard title={SUMMARY_STRINGS.daysTitle} note={notes.times}>
        <ColumnChart columns={buildDayColumns(summary.days)} />
      </ChartCard>
    </>
  );
});
