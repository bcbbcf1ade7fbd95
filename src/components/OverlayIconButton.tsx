import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES, RADII } from '../../constants/spacing';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 48;

interface OverlayIconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  isDisabled?: boolean;
}

/** A frosted round button for use over the scene, the camera or a photo. */
export function OverlayIconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: OverlayIconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} isDisabled={isDisabled} style={styles.button}>
      <BlurView intensity={20} tint="light" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[COLORS.frostStart, COLORS.frostEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Icon name={icon} size={ICON_SIZES.large} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.surface,
    overflow: 'hidden',
  },
});
