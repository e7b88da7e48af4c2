/**
 * On a phone a covered screen keeps its layout. React Navigation's browser build collapses it with
 * `display: none`, after which FlashList measures every row as 0 and loses its position.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
