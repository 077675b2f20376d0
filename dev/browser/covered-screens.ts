/**
 * On a phone, a screen under another keeps its layout. The router's browser build collapses it to
 * nothing instead, which makes a virtualised list draw every row and lose its place.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `#root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
