import type { ReactElement } from 'react';

import type { GuideTopic, GuideTopicKey } from '../data/guide/types';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sprite } from './Sprite';

interface GuideTopicRowsProps {
  topics: readonly GuideTopic[];
  onOpen(topicKey: GuideTopicKey): void;
}

export function GuideTopicRows({ topics, onOpen }: GuideTopicRowsProps): ReactElement {
  return (
    <RowGroup>
      {topics.map(({ key, title, summary, sprite }) => (
        <ListRow
          key={key}
          leading={<Sprite source={sprite} size={48} />}
          label={title}
          description={summary}
          onPress={() => onOpen(key)}
        />
      ))}
    </RowGroup>
  );
}
