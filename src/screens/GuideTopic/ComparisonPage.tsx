import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { SectionLabel } from '../../components/SectionLabel';
import { Sprite } from '../../components/Sprite';
import { SpriteScene } from '../../components/SpriteScene';
import { LABELS_BY_KEY } from '../../data/classifierLabels';
import { COMPARISONS, type ComparedPart } from '../../data/guide/comparison';
import { GUIDE_SPRITES } from '../../data/guide/guideSprites';
import { SPRITE_GRID_SIZE } from '../../data/guide/types';
import { GROUP_SPRITES } from '../../data/sprites';
import { GUIDE_STRINGS } from '../../data/strings/guide';

const INSECTS = [
  { key: 'bee', sprite: GROUP_SPRITES.hymenoptera, groupName: LABELS_BY_KEY.hymenoptera.displayName },
  { key: 'hoverfly', sprite: GUIDE_SPRITES.hoverfly, groupName: LABELS_BY_KEY.diptera.displayName },
] as const;

/** Points per art pixel. */
const CLOSE_UP_SCALE = 5;
const CLOSE_UP_SIZE = 88;

function CloseUp({ name, sprite, part }: { name: string; sprite: number; part: ComparedPart }): ReactElement {
  const left = CLOSE_UP_SIZE / 2 - part.x * CLOSE_UP_SCALE;
  const top = CLOSE_UP_SIZE / 2 - part.y * CLOSE_UP_SCALE;
  return (
    <View style={styles.part} accessible aria-label={`${name}、${part.text}`}>
      <View style={styles.closeUp}>
        <View style={[styles.closeUpSprite, { left, top }]}>
          <Sprite source={sprite} size={SPRITE_GRID_SIZE * CLOSE_UP_SCALE} />
        </View>
      </View>
      <AppText variant="caption" color={COLORS.primary}>
        {name}
      </AppText>
      <AppText align="center">{part.text}</AppText>
    </View>
  );
}

export function ComparisonPage(): ReactElement {
  return (
    <>
      <View style={styles.columns}>
        {INSECTS.map(({ key, sprite, groupName }) => (
          <View key={key} style={layoutStyles.fill} accessible>
            <SpriteScene layers={[{ sprite, x: 0, y: 14, size: 72 }]} height={156} />
            <AppText variant="heading" align="center" style={styles.name}>
              {GUIDE_STRINGS[key]}
            </AppText>
            <AppText variant="caption" color={COLORS.textSecondary} align="center">
              {groupName}
            </AppText>
          </View>
        ))}
      </View>
      <AppText>{GUIDE_STRINGS.comparisonIntro}</AppText>
      {COMPARISONS.map((comparison) => (
        <Fragment key={comparison.title}>
          <SectionLabel label={comparison.title} />
          <Card style={styles.columns}>
            {INSECTS.map(({ key, sprite }) => (
              <CloseUp key={key} name={GUIDE_STRINGS[key]} sprite={sprite} part={comparison[key]} />
            ))}
          </Card>
        </Fragment>
      ))}
      <Banner tone="info" icon="bulb-outline" message={GUIDE_STRINGS.comparisonTip} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  name: { marginTop: SPACING.xs },
  part: { flex: 1, alignItems: 'center', gap: SPACING.xxs },
  closeUp: {
    width: CLOSE_UP_SIZE,
    height: CLOSE_UP_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.skyLight,
  },
  closeUpSprite: { position: 'absolute' },
});
