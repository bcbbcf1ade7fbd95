import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Sprite } from '../../components/Sprite';
import { GROUP_SPRITES } from '../../data/sprites';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ImportHeadlineProps {
  title: string;
  message: string;
}

export function ImportHeadline({ title, message }: ImportHeadlineProps): ReactElement {
  useAnnouncement(title);
  return (
    <Card style={layoutStyles.row}>
      <Sprite source={GROUP_SPRITES.hymenoptera} size={48} />
      <View style={layoutStyles.fill}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {message}
        </AppText>
      </View>
    </Card>
  );
}
