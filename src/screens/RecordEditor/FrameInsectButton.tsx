import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { Touchable } from '../../components/Touchable';
import { EDITOR_STRINGS } from '../../data/strings/recordEditor';

/** Invites the user to frame an insect that the classifier did not find. */
export function FrameInsectButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Touchable label={EDITOR_STRINGS.frameInsect} onPress={onPress} style={[layoutStyles.row, styles.row]}>
      <Icon name="scan-outline" />
      <AppText color={COLORS.primary} style={layoutStyles.fill}>
        {EDITOR_STRINGS.frameInsect}
      </AppText>
      <Icon name="chevron-forward" size={ICON_SIZES.small} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: COLORS.primarySurface,
  },
});
