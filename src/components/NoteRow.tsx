import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';

interface NoteRowProps {
  title: string;
  text: string;
  leading: ReactNode;
  caption?: string;
}

/** A row of a RowGroup that explains something beside a sprite, icon or number. */
export function NoteRow({ leading, title, caption, text }: NoteRowProps): ReactElement {
  return (
    <View style={styles.row} accessible>
      {leading}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {caption ? (
          <AppText variant="caption" color={COLORS.primary}>
            {caption}
          </AppText>
        ) : null}
        <AppText color={COLORS.textSecondary}>{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
