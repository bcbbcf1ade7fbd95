import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CaptureTarget } from '../../types/capture';
import type { ObservationFilter } from '../../types/models';

export type RouteParams = {
  SurveyList: undefined;
  SurveyDetail: { surveyId: string };
  RecordList: { surveyId: string; title: string; filter: ObservationFilter };
  NameManager: { surveyId: string };
  Camera: CaptureTarget;
  /** Opens the photo picker and imports its result. */
  PhotoImport: CaptureTarget;
  /** `observationId` names a saved record or the draft of a new one. */
  RecordEditor: { observationId: string };
  Network: { surveyId: string };
  Summary: { surveyId: string };
  InteractionTable: { surveyId: string };
  NetworkIndices: { surveyId: string };
  /** Without `surveyId`, the screen exports every survey. */
  Export: { surveyId?: string };
  ArchiveImport: undefined;
  Guide: undefined;
  GuideTopic: { topicKey: string };
  Settings: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
