import { openPreview, openSurvey, pressButton } from './support';

export async function openNetwork(page, surveyName, previewOptions) {
  await openPreview(page, previewOptions);
  await openSurvey(page, surveyName);
  await pressButton(page, 'つながり');
}

export function getDiagram(page) {
  return page.getByRole('img', { name: /線でむすんだ図/ });
}

/** A label's halo precedes its text, and adjacent tiles can both draw it. */
export function getLabel(page, name) {
  return getDiagram(page).getByText(name, { exact: true }).last();
}

export async function tapLabel(page, name) {
  const box = await getLabel(page, name).boundingBox();
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}
