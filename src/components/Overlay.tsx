import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { COLORS } from '../../constants/colors';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { OverlayStackContext } from './OverlayHost';

const FADE_DURATION_MS = 140;

interface OverlayProps {
  /** The accessibility label of the dialog. */
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  onBackdropPress(): void;
  /** Positions `children` within the area above the keyboard. */
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

function OverlayLayer({
  label,
  onClose,
  onBackdropPress,
  contentStyle,
  isTop,
  children,
}: OverlayProps & { isTop: boolean }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      aria-modal={isTop}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onBackdropPress}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, contentStyle]}>{children}</View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** The base of Dialog and Sheet. It is open while mounted. */
export function Overlay(props: OverlayProps): ReactElement {
  const overlayId = useId();
  const { topOverlayId, pushOverlay } = useContext(OverlayStackContext);
  const isTop = topOverlayId === overlayId;
  useAndroidBackButton(props.onClose, isTop);
  useAnnouncement(isTop ? props.label : null);
  useEffect(() => {
    Keyboard.dismiss();
    return pushOverlay(overlayId);
  }, [pushOverlay, overlayId]);

  return (
    <Portal name={overlayId}>
      <OverlayLayer {...props} isTop={isTop} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
