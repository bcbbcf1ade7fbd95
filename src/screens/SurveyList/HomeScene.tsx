import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import homeBackground from '../../../assets/art/home-background.png';
import { COLORS } from '../../../constants/colors';
import { RADII, SCREEN_MARGIN, SHORT_WINDOW_HEIGHT, SPACING } from '../../../constants/spacing';
import type { InsectGroupKey } from '../../../types/models';
import { layoutStyles } from '../../components/layoutStyles';
import { OverlayIconButton } from '../../components/OverlayIconButton';
import { Sprite } from '../../components/Sprite';
import { LABELS_BY_KEY } from '../../data/classifierLabels';
import { SPRITES } from '../../data/sprites';
import { COMMON_STRINGS } from '../../data/strings/common';
import { SURVEY_STRINGS } from '../../data/strings/surveys';
import { HoveringInsect } from './HoveringInsect';
import { OutlinedTitle } from './OutlinedTitle';

const FLOWER_SPRITES = [SPRITES.flowerPink, SPRITES.flowerWhite, SPRITES.flowerYellow, SPRITES.flowerPurple];
const FLOWER_ASPECT_RATIO = 1.5;

/** The meadow above the survey list, with one insect for each group in `groupKeys`. */
export function HomeScene({ groupKeys }: { groupKeys: InsectGroupKey[] }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const spriteSize = height < SHORT_WINDOW_HEIGHT ? 40 : 64;
  const insectSize = Math.min(spriteSize, Math.floor(width / (groupKeys.length + 3)));
  const flowerCount = Math.floor(width / (spriteSize + SPACING.xxxl));
  const flowerSprites = Array.from({ length: flowerCount }, () => FLOWER_SPRITES)
    .flat()
    .slice(0, flowerCount);

  return (
    <View style={[styles.scene, { paddingTop: insets.top + SPACING.sm }]}>
      <Image
        source={homeBackground}
        contentFit="cover"
        contentPosition="bottom"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.titleRow}>
        <OutlinedTitle text={COMMON_STRINGS.appName} />
        <View style={layoutStyles.row}>
          <OverlayIconButton
            icon="book-outline"
            label={SURVEY_STRINGS.openGuide}
            onPress={() => navigation.navigate('Guide')}
          />
          <OverlayIconButton
            icon="settings-outline"
            label={SURVEY_STRINGS.openSettings}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={SURVEY_STRINGS.formatSceneLabel(groupKeys.map((key) => LABELS_BY_KEY[key].displayName))}
      >
        <View style={[styles.spriteRow, { height: spriteSize }]}>
          {groupKeys.map((groupKey, index) => (
            <View key={groupKey} style={index % 2 === 1 && styles.raisedInsect}>
              <HoveringInsect groupKey={groupKey} size={insectSize} index={index} />
            </View>
          ))}
        </View>
        <View style={styles.spriteRow}>
          {flowerSprites.map((source, index) => (
            <View key={index} style={index % 2 === 0 && styles.raisedFlower}>
              <Sprite source={source} size={spriteSize} height={spriteSize * FLOWER_ASPECT_RATIO} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The sheet's rounded corners overlap the bottom padding.
  scene: { paddingBottom: RADII.sheet + SPACING.xs, marginBottom: -RADII.sheet, backgroundColor: COLORS.sky },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
  },
  spriteRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-evenly' },
  raisedInsect: { alignSelf: 'flex-start' },
  raisedFlower: { marginBottom: SPACING.sm },
});
