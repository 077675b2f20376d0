import { FACES } from '@/constants/typography';

// On a phone, a screen under another keeps its layout. The router's browser build collapses it,
// which makes a virtualised list draw every row and lose its place.
const COVERED_SCREENS = `#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  /* A phone detaches the covered screen after the push animation, not in its first frame. */
  @media (prefers-reduced-motion: no-preference) { transition: visibility 0s 300ms; }
}`;

// A field has one face. A phone draws other scripts with its own fonts; a computer may have none.
const faces = Object.values(FACES).map(({ regular }) => `'${regular}'`);
const MIXED_SCRIPTS = `input, textarea { font-family: ${faces.join()} !important; }`;

// React Native's defaults for text. `:where` lets a component's own style override them.
const TEXT_DEFAULTS = `:where([dir='auto']) { flex-shrink: 0; min-width: 0; }`;

export function drawAsPhonesDo(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREENS + MIXED_SCRIPTS + TEXT_DEFAULTS;
  document.head.append(style);
}
