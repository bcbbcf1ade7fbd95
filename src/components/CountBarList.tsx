import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_STYLES } from '../../constants/fonts';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/spacing';
import { NETWORK_STRINGS } from '../data/strings/network';
import { countCodePoints } from '../domain/names';
import { getValueRange } from '../domain/numbers';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sprite } from './Sprite';
import { Touchable } from './Touchable';

const SPRITE_SIZE = 32;
const MAX_NAME_WIDTH = '40%';

export interface CountBarItem {
  key: string;
  name: string;
  count: number;
  /** Null shows a question mark. */
  sprite: number | null;
  color: string;
}

interface CountBarRowProps {
  item: CountBarItem;
  /** The count of a full-length bar. */
  maxCount: number;
  /** The same in every row, so that the bars align. Defaults to the maximum. */
  nameWidth?: number;
  /** Without it the row is static text. */
  onPress?(): void;
}

/** One row, labelled like `タンポポ、9回`. A virtualised list renders it directly. */
export function CountBarRow({ item, maxCount, nameWidth, onPress }: CountBarRowProps): ReactElement {
  const countText = NETWORK_STRINGS.formatVisitCount(item.count);
  const label = `${item.name}、${countText}`;
  const content = (
    <>
      {item.sprite === null ? (
        <Icon name="help-circle-outline" size={SPRITE_SIZE} color={item.color} />
      ) : (
        <Sprite source={item.sprite} size={SPRITE_SIZE} />
      )}
      <AppText
        variant="caption"
        numberOfLines={3}
        style={{ width: nameWidth ?? MAX_NAME_WIDTH, maxWidth: MAX_NAME_WIDTH }}
      >
        {item.name}
      </AppText>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${(item.count / maxCount) * 100}%`, backgroundColor: item.color }]}
        />
      </View>
      <AppText variant="label" align="right" isCompact style={styles.count}>
        {countText}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

interface CountBarListProps<Item extends CountBarItem> {
  items: readonly Item[];
  onPressItem?(item: Item): void;
}

/** A horizontal bar chart. The largest count has a full-length bar. */
export function CountBarList<Item extends CountBarItem>({
  items,
  onPressItem,
}: CountBarListProps<Item>): ReactElement {
  const maxCount = Math.max(1, ...items.map((item) => item.count));
  const { fontScale } = useWindowDimensions();
  const [, longestNameLength] = getValueRange(items.map((item) => countCodePoints(item.name)));
  const nameWidth = (longestNameLength + 1) * TEXT_STYLES.caption.fontSize * fontScale;
  return (
    <View>
      {items.map((item) => (
        <CountBarRow
          key={item.key}
          item={item}
          maxCount={maxCount}
          nameWidth={nameWidth}
          onPress={onPressItem && (() => onPressItem(item))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
  track: { flex: 1 },
  bar: { height: 14, minWidth: RADII.bar, borderRadius: RADII.bar },
  count: { minWidth: 44 },
});
