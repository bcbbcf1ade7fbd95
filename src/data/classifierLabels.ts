import { INSECT_GROUP_KEYS, type ClassifierLabel, type InsectGroupKey } from '../../types/models';

export const LABELS_BY_KEY: Record<InsectGroupKey, ClassifierLabel> = {
  hymenoptera: { key: 'hymenoptera', displayName: 'ハチ目', description: 'ハチ・アリのなかま' },
  lepidoptera: { key: 'lepidoptera', displayName: 'チョウ目', description: 'チョウ・ガのなかま' },
  diptera: { key: 'diptera', displayName: 'ハエ目', description: 'ハエ・アブのなかま' },
  coleoptera: { key: 'coleoptera', displayName: '甲虫目', description: 'コガネムシのなかま' },
  hemiptera: { key: 'hemiptera', displayName: 'カメムシ目', description: 'カメムシのなかま' },
  other: { key: 'other', displayName: 'その他', description: 'バッタ・クモなど' },
};

export const CLASSIFIER_LABELS: ClassifierLabel[] = INSECT_GROUP_KEYS.map((key) => LABELS_BY_KEY[key]);
