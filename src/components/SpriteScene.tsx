import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import meadow from '../../assets/art/home-background.png';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/spacing';
import type { SceneLayer } from '../data/guide/types';

const TALL_SPRITE_RATIO = 1.5;
const BLUR_RADIUS = 6;

interface SpriteSceneProps {
  layers: readonly SceneLayer[];
  /** In points. The scene fills the available width and clips the layers outside it. */
  height: number;
  isBlurred?: boolean;
}

/** A decorative picture of sprites in a meadow. Later layers are drawn in front. */
export function SpriteScene({ layers, height, isBlurred = false }: SpriteSceneProps): ReactElement {
  const unit = height / 100;
  return (
    <View style={[styles.scene, { height }]} aria-hidden>
      <Image source={meadow} resizeMode="cover" fadeDuration={0} style={styles.background} />
      {layers.map(({ sprite, x, y, size, isTall }, layerIndex) => (
        <Image
          key={layerIndex}
          source={sprite}
          fadeDuration={0}
          blurRadius={isBlurred ? BLUR_RADIUS : 0}
          style={[
            styles.layer,
            {
              top: y * unit,
              marginLeft: (x - size / 2) * unit,
              width: size * unit,
              height: size * unit * (isTall ? TALL_SPRITE_RATIO : 1),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: COLORS.skyLight },
  background: { width: '100%', height: '100%' },
  layer: { position: 'absolute', left: '50%' },
});
