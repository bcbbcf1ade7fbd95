import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { GuideTopicRows } from '../../components/GuideTopicRows';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Sprite } from '../../components/Sprite';
import { SpriteScene } from '../../components/SpriteScene';
import { Touchable } from '../../components/Touchable';
import { INDEX_SCENE } from '../../data/guide/scenes';
import { ADVICE_TOPICS, GROUP_TOPICS } from '../../data/guide/topics';
import type { GuideTopicKey } from '../../data/guide/types';
import { GUIDE_STRINGS } from '../../data/strings/guide';
import type { ScreenProps } from '../../navigation/routes';

export function GuideScreen({ navigation }: ScreenProps<'Guide'>): ReactElement {
  function openTopic(topicKey: GuideTopicKey): void {
    navigation.navigate('GuideTopic', { topicKey });
  }

  return (
    <Screen title={GUIDE_STRINGS.title}>
      <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
        <SpriteScene layers={INDEX_SCENE} height={128} />
        <SectionLabel label={GUIDE_STRINGS.groupsLabel} />
        <View style={styles.grid}>
          {GROUP_TOPICS.map(({ key, title, summary, sprite }) => (
            <Touchable
              key={key}
              label={title}
              accessibilityHint={summary}
              onPress={() => openTopic(key)}
              style={[cardStyles.surface, styles.tile]}
            >
              <Sprite source={sprite} size={64} />
              <AppText variant="label" align="center">
                {title}
              </AppText>
              <AppText variant="caption" color={COLORS.textSecondary} align="center">
                {summary}
              </AppText>
            </Touchable>
          ))}
        </View>
        <SectionLabel label={GUIDE_STRINGS.adviceLabel} />
        <GuideTopicRows topics={ADVICE_TOPICS} onOpen={openTopic} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
