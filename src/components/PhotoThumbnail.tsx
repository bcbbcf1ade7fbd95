import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { ICON_SIZES, RADII } from '../../constants/spacing';
import { SPRITES } from '../data/sprites';
import { getThumbnailPath } from '../domain/photoPaths';
import { useAppServices } from '../hooks/useAppRuntime';
import { Icon } from './Icon';
import { Sprite } from './Sprite';

interface PhotoThumbnailProps {
  /** The path of the full photo. Null shows a flower. */
  photoPath: string | null;
  size: number;
}

export function PhotoThumbnail({ photoPath, size }: PhotoThumbnailProps): ReactElement {
  const { fileSystem } = useAppServices();
  // A path rather than a flag, because a list recycles this component for other records.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  function renderContent(): ReactElement {
    if (photoPath === null) {
      return <Sprite source={SPRITES.iconFlower} size={size / 2} />;
    }
    if (photoPath === failedPath) {
      return <Icon name="image-outline" size={ICON_SIZES.large} color={COLORS.textSecondary} />;
    }
    return (
      <Image
        testID="photo-thumbnail"
        source={{ uri: fileSystem.getImageUri(getThumbnailPath(photoPath)) }}
        recyclingKey={photoPath}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onError={() => setFailedPath(photoPath)}
      />
    );
  }

  return <View style={[styles.frame, { width: size, height: size }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: COLORS.primarySurface,
    overflow: 'hidden',
  },
});
