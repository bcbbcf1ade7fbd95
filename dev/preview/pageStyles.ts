import { COLORS } from '../../constants/colors';
import { getPreviewParameters } from './previewParameters';

/** A phone draws no focus ring in a text field. */
const TEXT_FIELD_CSS = 'input, textarea { outline: none; }';

// A page cannot set env(safe-area-inset-*), so the last two rules override the padding that is computed from it and
// draw a home indicator. The values are those of an iPhone SE, an iPhone 14 and an iPad.
const SAFE_AREA_CSS = `
:root { --inset-top: 20px; --inset-bottom: 0px; }
@media (min-height: 700px) { :root { --inset-top: 47px; --inset-bottom: 34px; } }
@media (min-width: 700px) { :root { --inset-top: 24px; --inset-bottom: 20px; } }
[style*='safe-area-inset-top'] { padding: var(--inset-top) 0 var(--inset-bottom) !important; }
body::after {
  content: ''; position: fixed; bottom: 8px; left: calc(50% - 67px); width: 134px;
  height: min(5px, var(--inset-bottom)); border-radius: 3px; background: ${COLORS.textPrimary}; pointer-events: none;
}`;

export function applyPageStyles(): void {
  const style = document.createElement('style');
  style.textContent = TEXT_FIELD_CSS + (getPreviewParameters().insets === 'device' ? SAFE_AREA_CSS : '');
  document.head.append(style);
}
