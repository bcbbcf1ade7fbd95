import type { ReactElement } from 'react';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES } from '../../constants/spacing';
import type { CarryOver } from '../../types/capture';
import { SPRITES } from '../data/sprites';
import { CARRY_OVER_STRINGS } from '../data/strings/capture';
import { WEATHER_LABELS } from '../data/strings/common';
import { IconButton } from './IconButton';
import { PhotoCaption } from './PhotoCaption';
import { Sprite } from './Sprite';

interface CarryOverCaptionProps {
  carryOver: CarryOver;
  onClear?(): void;
}

/** Names the flower and weather that were copied from the previous record. */
export function CarryOverCaption({ carryOver, onClear }: CarryOverCaptionProps): ReactElement {
  const { flowerName, weather } = carryOver;
  const values = [flowerName, weather === 'unknown' ? '' : WEATHER_LABELS[weather]].filter(Boolean);
  return (
    <PhotoCaption
      text={CARRY_OVER_STRINGS.formatSummary(values)}
      leading={<Sprite source={SPRITES.iconFlower} size={ICON_SIZES.small} />}
      action={
        onClear && (
          <IconButton
            icon="close"
            label={CARRY_OVER_STRINGS.clear}
            color={COLORS.onPrimary}
            onPress={onClear}
          />
        )
      }
    />
  );
}
