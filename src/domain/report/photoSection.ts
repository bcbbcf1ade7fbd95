import { REPORT_STRINGS } from '../../data/strings/report';
import { formatMonthDay, formatTime } from '../dateTime';
import { renderHeading } from './elements';
import { markup, type Markup } from './markup';
import type { ReportPhoto } from './reportData';

function renderPhoto({ caption, jpegBase64 }: ReportPhoto): Markup {
  const { insectName, insectGroup, flowerName, observedAt } = caption;
  const details = [flowerName, `${formatMonthDay(observedAt)} ${formatTime(observedAt)}`];
  return markup`
    <figure>
      <img src="data:image/jpeg;base64,${jpegBase64}" alt="">
      <figcaption>
        <b>${insectName || insectGroup || REPORT_STRINGS.unidentifiedInsect}</b>
        ${details.filter(Boolean).join('・')}
      </figcaption>
    </figure>`;
}

export function renderPhotoSection(photos: readonly ReportPhoto[]): Markup | null {
  if (photos.length === 0) {
    return null;
  }
  return markup`
    <section>
      ${renderHeading(REPORT_STRINGS.photosTitle, 'coleoptera')}
      <div class="photos">${photos.map(renderPhoto)}</div>
    </section>`;
}
