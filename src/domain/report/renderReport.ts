import { REPORT_STRINGS } from '../../data/strings/report';
import { renderChartSections } from './chartSections';
import { renderDiagramSections } from './diagramSections';
import { renderNote, renderRuledSection } from './elements';
import { markup } from './markup';
import { renderPhotoSections } from './photoSections';
import type { ReportData } from './reportData';
import { REPORT_STYLES } from './reportStyles';
import { renderTableSections } from './tableSections';
import { renderTitleSection } from './titleSection';

/** Returns a self-contained HTML document for A4 pages. It runs no script and loads nothing. */
export function renderReport(data: ReportData): string {
  const { surveyName, summary, orderedNetwork, photos } = data;
  const hasEdges = orderedNetwork.network.edges.length > 0;
  return markup`<!DOCTYPE html>
    <html lang="ja">
      <head>
        <meta charset="utf-8">
        <title>${surveyName}</title>
        <style>${{ source: REPORT_STYLES }}</style>
      </head>
      <body>
        ${renderTitleSection(data)}
        ${renderRuledSection(REPORT_STRINGS.purposeTitle, 'lepidoptera', 2)}
        ${renderPhotoSections(photos)}
        ${hasEdges ? renderDiagramSections(orderedNetwork) : renderNote(REPORT_STRINGS.noNetwork)}
        ${renderChartSections(summary)}
        ${hasEdges ? renderTableSections(orderedNetwork.network) : null}
        <div class="unbroken">
          ${renderRuledSection(REPORT_STRINGS.findingsTitle, 'hemiptera', 8)}
          ${renderRuledSection(REPORT_STRINGS.nextStepsTitle, 'hymenoptera', 3)}
          <footer>${REPORT_STRINGS.footer}</footer>
        </div>
      </body>
    </html>`.source;
}
