import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES, SPACING } from '../../constants/spacing';
import { BEHAVIOURS, WEATHERS, type Behaviour, type Weather } from '../../types/models';
import { SPRITES } from '../data/sprites';
import { BEHAVIOUR_LABELS, FIELD_LABELS, WEATHER_LABELS } from '../data/strings/common';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Sprite } from './Sprite';
import { Tile } from './Tile';

const PICTURE_SIZE = 32;

const PICTURES: Record<Behaviour | Weather, ReactElement> = {
  nectar: <Sprite source={SPRITES.behaviourNectar} size={PICTURE_SIZE} />,
  pollen: <Sprite source={SPRITES.behaviourPollen} size={PICTURE_SIZE} />,
  resting: <Sprite source={SPRITES.behaviourResting} size={PICTURE_SIZE} />,
  sunny: <Sprite source={SPRITES.weatherSunny} size={PICTURE_SIZE} />,
  cloudy: <Sprite source={SPRITES.weatherCloudy} size={PICTURE_SIZE} />,
  rain: <Sprite source={SPRITES.weatherRain} size={PICTURE_SIZE} />,
  other: <Icon name="ellipsis-horizontal" size={ICON_SIZES.large} color={COLORS.textSecondary} />,
  unknown: <Icon name="help" size={ICON_SIZES.large} color={COLORS.textSecondary} />,
};

interface OptionSet<Value extends Behaviour | Weather> {
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
}

export const BEHAVIOUR_OPTIONS: OptionSet<Behaviour> = {
  label: FIELD_LABELS.behaviour,
  values: BEHAVIOURS,
  valueLabels: BEHAVIOUR_LABELS,
};
export const WEATHER_OPTIONS: OptionSet<Weather> = {
  label: FIELD_LABELS.weather,
  values: WEATHERS,
  valueLabels: WEATHER_LABELS,
};

interface OptionTilesProps<Value extends Behaviour | Weather> {
  options: OptionSet<Value>;
  selectedValues: readonly Value[];
  role?: 'radio' | 'checkbox';
  onPress(value: Value): void;
}

/** A row of illustrated tiles. Each is labelled like `天気、晴れ`, because both sets have その他 and 不明. */
export function OptionTiles<Value extends Behaviour | Weather>({
  options,
  selectedValues,
  role = 'radio',
  onPress,
}: OptionTilesProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      {options.values.map((value) => (
        <Tile
          key={value}
          role={role}
          label={`${options.label}、${options.valueLabels[value]}`}
          isSelected={selectedValues.includes(value)}
          onPress={() => onPress(value)}
          style={layoutStyles.fill}
        >
          <View style={styles.picture}>{PICTURES[value]}</View>
          <AppText variant="caption" align="center" isCompact>
            {options.valueLabels[value]}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  picture: { height: PICTURE_SIZE, justifyContent: 'center' },
});
