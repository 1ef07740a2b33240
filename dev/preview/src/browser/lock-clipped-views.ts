/**
 * A browser scrolls a view with hidden overflow to reveal a focused child, which leaves an opening
 * sheet displaced. A phone never scrolls such a view, so the preview undoes it.
 */
export function lockClippedViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );
}
