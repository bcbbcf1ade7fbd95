import type { ReactElement, ReactNode } from 'react';

import { COLORS } from '../../../constants/colors';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';

interface ChartCardProps {
  title: string;
  /** Says which records the chart omits or may misplace. */
  note?: string | null;
  children: ReactNode;
}

export function ChartCard({ title, note, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <SectionLabel label={title} />
      {children}
      {note && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {note}
        </AppText>
      )}
    </Card>
  );
}
