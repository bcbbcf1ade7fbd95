import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { AppText } from '../../components/AppText';

const OUTLINE_STEPS = [-2, 0, 2];
const OUTLINE_OFFSETS = OUTLINE_STEPS.flatMap((left) => OUTLINE_STEPS.map((top) => ({ left, top })));

/** White pixel text with a dark outline, which is made of offset copies because Text has no stroke. */
export function OutlinedTitle({ text }: { text: string }): ReactElement {
  return (
    <View>
      {OUTLINE_OFFSETS.map((offset, index) => (
        <View key={index} aria-hidden style={[styles.copy, offset]}>
          <AppText variant="hero" color={COLORS.spriteOutline} allowFontScaling={false}>
            {text}
          </AppText>
        </View>
      ))}
      <View>
        <AppText variant="hero" role="heading" color={COLORS.surface} allowFontScaling={false}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute', width: '110%' },
});
