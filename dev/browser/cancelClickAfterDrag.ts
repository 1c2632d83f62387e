const MAX_CLICK_DISTANCE = 10;

/** A browser ends a mouse drag with a click. On a phone, a swipe never presses a control. */
export function cancelClickAfterDrag(): void {
  let startPosition = { x: 0, y: 0 };
  window.addEventListener(
    'pointerdown',
    ({ x, y }) => {
      startPosition = { x, y };
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.x - startPosition.x, event.y - startPosition.y);
      if (isPointerClick && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
