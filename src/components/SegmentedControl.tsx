import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant="label"
                color={isSelected ? COLORS.primary : COLORS.textSecondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                isCompact
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: COLORS.primarySurface },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xxs + 1 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
  selectedFace: { backgroundColor: COLORS.surface, boxShadow: `0 1px 3px ${COLORS.shadow}` },
});
