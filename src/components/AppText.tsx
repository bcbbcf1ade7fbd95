import type { ReactElement } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';

import { COLORS } from '../../constants/colors';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../../constants/fonts';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Limits font scaling, for text in a bar or tile that cannot grow. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = COLORS.textPrimary,
  align,
  isCompact = false,
  allowFontScaling = true,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[variant];
  // Scaled here, because on Android `maxFontSizeMultiplier` limits the font size but not the line height.
  const scale = allowFontScaling
    ? Math.min(fontScale, isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE)
    : 1;
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale, color, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
