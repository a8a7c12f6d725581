/**
 * After a touch ends, a browser sends a click to whatever is then under the finger. A Dock button has already opened
 * its screen by that time, so without this the same tap would also press a control there.
 */
export function suppressStaleClicks(): void {
  let pressedElement: Element | null = null;

  function recordPressedElement({ target }: PointerEvent): void {
    pressedElement = target instanceof Element ? target : null;
  }

  function stopStaleClick(event: PointerEvent): void {
    if (event.pointerType === 'touch' && !pressedElement?.checkVisibility()) {
      event.stopPropagation();
    }
  }

  addEventListener('pointerdown', recordPressedElement, { capture: true });
  addEventListener('click', stopStaleClick, { capture: true });
}
