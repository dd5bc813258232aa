const MIN_DRAG_DISTANCE_PX = 10;

type Axis = 'x' | 'y';

interface Drag {
  axis: Axis;
  /** Null when nothing under the pointer scrolls along `axis`, as in the swipe of a row. */
  scrollView: Element | null;
}

function canScroll(element: Element, axis: Axis): boolean {
  const { overflowX, overflowY } = getComputedStyle(element);
  return axis === 'x'
    ? overflowX === 'auto' && element.scrollWidth > element.clientWidth
    : overflowY === 'auto' && element.scrollHeight > element.clientHeight;
}

function findScrollView(target: EventTarget | null, axis: Axis): Element | null {
  if (!(target instanceof Element)) {
    return null;
  }
  return canScroll(target, axis) ? target : findScrollView(target.parentElement, axis);
}

function detectDrag(downEvent: PointerEvent, moveEvent: PointerEvent): Drag | null {
  const distanceX = Math.abs(moveEvent.x - downEvent.x);
  const distanceY = Math.abs(moveEvent.y - downEvent.y);
  if (Math.max(distanceX, distanceY) < MIN_DRAG_DISTANCE_PX) {
    return null;
  }
  const axis = distanceX > distanceY ? 'x' : 'y';
  return { axis, scrollView: findScrollView(downEvent.target, axis) };
}

function moveContent(scrollView: Element, axis: Axis, distancePx: number): void {
  if (axis === 'x') {
    scrollView.scrollLeft -= distancePx;
    return;
  }
  // An inverted list has a vertical scale of -1.
  const verticalScale = new DOMMatrix(getComputedStyle(scrollView).transform).m22;
  scrollView.scrollTop -= distancePx * verticalScale;
}

/** Makes a mouse drag act like a finger: it scrolls, and it does not end in a click. */
export function enableDragScrolling(): void {
  let downEvent: PointerEvent | null = null;
  let previousPosition = { x: 0, y: 0 };
  let drag: Drag | null = null;

  function handlePointerDown(event: PointerEvent): void {
    const isTextInput = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    downEvent = event.pointerType === 'mouse' && !isTextInput ? event : null;
    previousPosition = event;
    drag = null;
  }

  function handlePointerMove(event: PointerEvent): void {
    if (downEvent === null || event.buttons === 0) {
      return;
    }
    drag ??= detectDrag(downEvent, event);
    if (drag?.scrollView) {
      moveContent(drag.scrollView, drag.axis, event[drag.axis] - previousPosition[drag.axis]);
    }
    previousPosition = event;
  }

  function handleClick(event: PointerEvent): void {
    const isKeyboardClick = event.detail === 0;
    if (drag !== null && !isKeyboardClick) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  document.addEventListener('pointerdown', handlePointerDown, { capture: true });
  document.addEventListener('pointermove', handlePointerMove, { capture: true });
  document.addEventListener('click', handleClick, { capture: true });
  document.addEventListener('dragstart', (event) => event.preventDefault());
}

/** Lets a wheel that only turns vertically scroll a row of chips. */
export function enableHorizontalWheelScrolling(): void {
  document.addEventListener('wheel', ({ target, deltaX, deltaY }) => {
    const scrollView = findScrollView(target, 'x');
    if (scrollView && deltaX === 0) {
      const isRightToLeft = getComputedStyle(scrollView).direction === 'rtl';
      scrollView.scrollLeft += isRightToLeft ? -deltaY : deltaY;
    }
  });
}
