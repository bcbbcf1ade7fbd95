import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SUMMARY_STRINGS } from '../data/strings/summary';
import { TextButton } from './TextButton';

const INITIAL_ITEM_COUNT = 6;
const PAGE_SIZE = 30;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  children(shownItems: Item[]): ReactNode;
}

/** Shows the first few of `items` inside a card, and one more page at each press. */
export function ExpandableList<Item>({ items, children }: ExpandableListProps<Item>): ReactElement {
  const [shownCount, setShownCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <View>
      {children(items.slice(0, shownCount))}
      {shownCount < items.length && (
        <TextButton
          label={SUMMARY_STRINGS.formatShowMore(items.length - shownCount)}
          icon="chevron-down"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {shownCount > INITIAL_ITEM_COUNT && (
        <TextButton
          label={SUMMARY_STRINGS.showFewer}
          icon="chevron-up"
          onPress={() => setShownCount(INITIAL_ITEM_COUNT)}
        />
      )}
    </View>
  );
}
