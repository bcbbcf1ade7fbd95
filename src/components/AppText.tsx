import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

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
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
