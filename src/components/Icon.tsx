import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES } from '../../constants/spacing';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = ICON_SIZES.medium, color = COLORS.primary }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
