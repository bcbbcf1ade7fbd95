import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../constants/spacing';
import type { Network } from '../../../../types/network';
import { AppText } from '../../../components/AppText';
import { Sprite } from '../../../components/Sprite';
import { GROUP_SPRITES, SPRITES } from '../../../data/sprites';
import { NETWORK_STRINGS } from '../../../data/strings/network';

function Heading({ sprite, text }: { sprite: number; text: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Sprite source={sprite} size={32} />
      <AppText variant="label" isCompact>
        {text}
      </AppText>
    </View>
  );
}

export function ColumnHeadings({ network }: { network: Network }): ReactElement {
  return (
    <View style={styles.row}>
      <Heading sprite={SPRITES.iconFlower} text={NETWORK_STRINGS.formatPlantHeading(network.plants.length)} />
      <Heading
        sprite={GROUP_SPRITES.hymenoptera}
        text={NETWORK_STRINGS.formatInsectHeading(network.insects.length)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  heading: {
    width: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
