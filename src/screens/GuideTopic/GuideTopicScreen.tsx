import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { GUIDE_TOPICS } from '../../data/guide/topics';
import type { GuideTopicKey } from '../../data/guide/types';
import { GUIDE_STRINGS } from '../../data/strings/guide';
import type { ScreenProps } from '../../navigation/routes';
import { ComparisonPage } from './ComparisonPage';
import { FramingPage } from './FramingPage';
import { GroupPage } from './GroupPage';
import { SafetyPage } from './SafetyPage';

interface TopicPageProps {
  topicKey: GuideTopicKey;
  onOpenTopic(topicKey: GuideTopicKey): void;
}

function TopicPage({ topicKey, onOpenTopic }: TopicPageProps): ReactElement {
  switch (topicKey) {
    case 'beeOrHoverfly':
      return <ComparisonPage />;
    case 'framing':
      return <FramingPage />;
    case 'safety':
      return <SafetyPage />;
    default:
      return <GroupPage groupKey={topicKey} onOpenTopic={onOpenTopic} />;
  }
}

export function GuideTopicScreen({ navigation, route }: ScreenProps<'GuideTopic'>): ReactElement {
  const topicIndex = GUIDE_TOPICS.findIndex(({ key }) => key === route.params.topicKey);
  const [topic, nextTopic] = [GUIDE_TOPICS[topicIndex], GUIDE_TOPICS[topicIndex + 1]];
  if (!topic) {
    throw new RangeError(`topicKey is "${route.params.topicKey}", expected a key of GUIDE_TOPICS`);
  }

  /** Replaces the page, so that one press of the back button leaves it however many topics were read. */
  function openTopic(topicKey: GuideTopicKey): void {
    navigation.setParams({ topicKey });
  }

  return (
    <Screen title={topic.title}>
      <ScrollView key={topic.key} contentContainerStyle={layoutStyles.scrollContent}>
        <TopicPage topicKey={topic.key} onOpenTopic={openTopic} />
        {nextTopic && (
          <Button
            variant="outlined"
            label={GUIDE_STRINGS.formatNextTopic(nextTopic.title)}
            onPress={() => openTopic(nextTopic.key)}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
