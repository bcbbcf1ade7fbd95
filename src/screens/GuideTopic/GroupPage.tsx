import type { ReactElement } from 'react';

import type { InsectGroupKey } from '../../../types/models';
import { Banner } from '../../components/Banner';
import { GuideTopicRows } from '../../components/GuideTopicRows';
import { NoteRow } from '../../components/NoteRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Sprite } from '../../components/Sprite';
import { LABELS_BY_KEY } from '../../data/classifierLabels';
import { GROUP_GUIDES } from '../../data/guide/groupGuides';
import { GUIDE_TOPICS } from '../../data/guide/topics';
import type { GuideTopicKey } from '../../data/guide/types';
import { GROUP_SPRITES } from '../../data/sprites';
import { GUIDE_STRINGS } from '../../data/strings/guide';
import { findDictionaryEntry } from '../../domain/dictionary';
import { CalloutFigure } from './CalloutFigure';
import { NumberBadge } from './NumberBadge';

function formatTaxonomy(insectName: string): string {
  const entry = findDictionaryEntry('insectName', insectName);
  return [entry?.family, entry?.scientificName].filter(Boolean).join('・');
}

interface GroupPageProps {
  groupKey: InsectGroupKey;
  onOpenTopic(topicKey: GuideTopicKey): void;
}

export function GroupPage({ groupKey, onOpenTopic }: GroupPageProps): ReactElement {
  const { callouts, members, tip, relatedTopicKeys } = GROUP_GUIDES[groupKey];
  const relatedTopics = GUIDE_TOPICS.filter((topic) => relatedTopicKeys.includes(topic.key));
  return (
    <>
      <CalloutFigure sprite={GROUP_SPRITES[groupKey]} points={callouts} />
      <SectionLabel label={GUIDE_STRINGS.featuresLabel} hint={LABELS_BY_KEY[groupKey].description} />
      <RowGroup>
        {callouts.map(({ title, text }, index) => (
          <NoteRow key={title} leading={<NumberBadge value={index + 1} />} title={title} text={text} />
        ))}
      </RowGroup>
      <SectionLabel label={GUIDE_STRINGS.membersLabel} />
      <RowGroup>
        {members.map(({ sprite, title, text }) => (
          <NoteRow
            key={title}
            leading={<Sprite source={sprite} size={64} />}
            title={title}
            caption={formatTaxonomy(title)}
            text={text}
          />
        ))}
      </RowGroup>
      <Banner tone="info" icon="bulb-outline" message={tip} />
      {relatedTopics.length > 0 && <GuideTopicRows topics={relatedTopics} onOpen={onOpenTopic} />}
    </>
  );
}
