import { REPORT_STRINGS } from '../../data/strings/report';
import { formatMonthDay, formatTime } from '../dateTime';
import { renderHeading } from './elements';
import { markup, type Markup } from './markup';
import type { ReportPhoto } from './reportData';

const PHOTOS_PER_ROW = 3;

function renderPhoto({ caption, jpegBase64 }: ReportPhoto): Markup {
  const { insectName, insectGroup, flowerName, observedAt } = caption;
  return markup`
    <figure>
      <img src="data:image/jpeg;base64,${jpegBase64}" alt="">
      <figcaption>
        <b>${insectName || insectGroup || REPORT_STRINGS.unidentifiedInsect}</b>
        ${flowerName} <time>${formatMonthDay(observedAt)} ${formatTime(observedAt)}</time>
      </figcaption>
    </figure>`;
}

/** Returns one section per row of `photos`, so that a page can end between rows. */
export function renderPhotoSections(photos: readonly ReportPhoto[]): Markup[] {
  const sections: Markup[] = [];
  for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
    const row = markup`<div class="photos">${photos.slice(index, index + PHOTOS_PER_ROW).map(renderPhoto)}</div>`;
    sections.push(
      index === 0
        ? markup`<section>${renderHeading(REPORT_STRINGS.photosTitle, 'coleoptera')}${row}</section>`
        : markup`<section class="continued">${row}</section>`,
    );
  }
  return sections;
}
