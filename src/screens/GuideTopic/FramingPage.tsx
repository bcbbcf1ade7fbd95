import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { SpriteScene } from '../../components/SpriteScene';
import { BAD_EXAMPLES, GOOD_EXAMPLES, type FramingExample } from '../../data/guide/framing';
import { GUIDE_STRINGS } from '../../data/strings/guide';
import { BADGE_SIZE } from './NumberBadge';

const VERDICTS = {
  good: { icon: 'checkmark', color: COLORS.primary },
  bad: { icon: 'close', color: COLORS.error },
} as const;

/** Makes a picture in one of two columns about square on a phone. */
const HEIGHT_PER_WINDOW_WIDTH = 0.43;
const MAX_PICTURE_HEIGHT = 300;

interface ExampleGridProps {
  examples: readonly FramingExample[];
  verdict: keyof typeof VERDICTS;
}

function ExampleGrid({ examples, verdict }: ExampleGridProps): ReactElement {
  const height = Math.min(useWindowDimensions().width * HEIGHT_PER_WINDOW_WIDTH, MAX_PICTURE_HEIGHT);
  const { icon, color } = VERDICTS[verdict];
  return (
    <View style={styles.grid}>
      {examples.map(({ title, text, layers, isBlurred }) => (
        <View key={title} style={styles.example} accessible>
          <SpriteScene layers={layers} height={height} isBlurred={isBlurred} />
          <View style={[styles.verdict, { backgroundColor: color }]}>
            <Icon name={icon} color={COLORS.onPrimary} />
          </View>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color={COLORS.textSecondary}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function FramingPage(): ReactElement {
  return (
    <>
      <SectionLabel label={GUIDE_STRINGS.goodFramingLabel} />
      <ExampleGrid examples={GOOD_EXAMPLES} verdict="good" />
      <SectionLabel label={GUIDE_STRINGS.badFramingLabel} />
      <ExampleGrid examples={BAD_EXAMPLES} verdict="bad" />
      <Banner tone="info" icon="bulb-outline" message={GUIDE_STRINGS.framingTip} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginBottom: SPACING.sm },
  example: { flexBasis: '40%', flexGrow: 1, gap: SPACING.xs },
  verdict: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.surface,
  },
});
