import { toByteArray } from 'base64-js';

import type { ExportFile } from '../../types/services';
import { NETWORK_STRINGS } from '../data/strings/network';
import { formatFullDate } from '../domain/dateTime';
import { listFilterConditions } from '../domain/network/filterConditions';
import { renderNetworkImage } from '../domain/network/networkImage';
import type { DiagramSvg } from '../domain/network/renderDiagramSvg';
import { createExportFile } from './exportFiles';
import type { NetworkView } from './loadNetworkView';
import type { Progress } from './progress';
import type { AppRuntime } from './runtime';
import { writeVerifiedBytes } from './storage';

export interface NetworkImageRequest {
  surveyName: string;
  view: NetworkView;
  /** Returns a base64 PNG. */
  rasterize(svg: DiagramSvg): Promise<string>;
}

/** Writes the whole diagram as a PNG. The image names the active filter, so that nobody takes it for every record. */
export async function exportNetworkImage(
  runtime: AppRuntime,
  { surveyName, view, rasterize }: NetworkImageRequest,
  progress: Progress,
): Promise<ExportFile> {
  const { excludedRecordCount } = view.ordered.network;
  const notes = [
    surveyName,
    ...listFilterConditions(view.filter, formatFullDate).map((condition) => condition.text),
    ...(excludedRecordCount > 0 ? [NETWORK_STRINGS.formatExcluded(excludedRecordCount)] : []),
  ];
  const svg = renderNetworkImage(view.ordered, { title: NETWORK_STRINGS.title, notes });
  await progress.report(0.3);
  const pngBase64 = await rasterize(svg);
  await progress.report(0.8);
  return createExportFile(runtime, NETWORK_STRINGS.formatImageName(surveyName), 'png', (uri) =>
    writeVerifiedBytes(runtime.services.fileSystem, uri, toByteArray(pngBase64)),
  );
}
