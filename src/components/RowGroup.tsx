import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { cardStyles } from './Card';

/** A card of ListRow or SwitchRow elements with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[cardStyles.surface, styles.group]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.lg },
  divider: { borderTopWidth: 1, borderTopColor: COLORS.outline },
});
