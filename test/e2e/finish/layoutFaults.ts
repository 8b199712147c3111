/** Runs in the page, so it can use nothing from outside itself. */
export function layoutFaults(): string[] {
  const SMALLEST_TARGET = 44;
  const CONTROLS =
    'button, a[href], input, textarea, select, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';

  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert]');
  const front = [...document.querySelectorAll('[role=dialog]')].findLast(isShown) ?? document.body;
  const shown = (selector: string) => [...front.querySelectorAll(selector)].filter(isShown);
  const nameOf = (element: Element) =>
    `"${(element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 50)}"`;
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

  /** A strip of chips or a grid is made to scroll sideways, and so cannot scroll down. */
  function spillsSideways(element: Element) {
    if (element.scrollWidth <= element.clientWidth + 1) return false;
    return element.matches('body, main') || scrolls(getComputedStyle(element).overflowY);
  }

  /** How far something reaches into the margin of the card or button that holds it. */
  function overhangOf(part: Element) {
    const own = part.getBoundingClientRect();
    for (let holder = part.parentElement; holder; holder = holder.parentElement) {
      const { overflowX, borderRightWidth, paddingRight } = getComputedStyle(holder);
      if (scrolls(overflowX)) break;
      if (borderRightWidth === '0px') continue;
      const edge = holder.getBoundingClientRect().right - parseFloat(paddingRight);
      return Math.round(own.right - edge);
    }
    return 0;
  }

  function coverOf(control: Element) {
    const { left, top, width, height } = control.getBoundingClientRect();
    for (const across of [0.5, 0.15, 0.85]) {
      const hit = document.elementFromPoint(left + width * across, top + height / 2);
      if (!hit) return 'the edge of the screen';
      // Taps pass through a disabled control to what holds it.
      const passesThrough = getComputedStyle(control).pointerEvents === 'none';
      if (!control.contains(hit) && !(passesThrough && hit.contains(control))) return nameOf(hit);
    }
    return null;
  }

  /** Scrolls only what a person could, and puts it back before any list notices. */
  function coverOnceScrolledTo(control: Element) {
    const moved: [Element, number, number][] = [];
    for (let holder = control.parentElement; holder; holder = holder.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(holder);
      if (!scrolls(overflowX) && !scrolls(overflowY)) continue;
      moved.push([holder, holder.scrollLeft, holder.scrollTop]);
      const [own, frame] = [control.getBoundingClientRect(), holder.getBoundingClientRect()];
      if (scrolls(overflowX)) holder.scrollLeft += own.x - frame.x + (own.width - frame.width) / 2;
      if (scrolls(overflowY)) holder.scrollTop += own.y - frame.y + (own.height - frame.height) / 2;
    }
    const cover = coverOf(control);
    for (const [holder, scrollLeft, scrollTop] of moved) {
      Object.assign(holder, { scrollLeft, scrollTop });
    }
    return cover;
  }

  const faults = [document.body, ...shown('main, div')]
    .filter(spillsSideways)
    .map(box => `${nameOf(box)} is ${box.scrollWidth - box.clientWidth} px too wide`);
  for (const part of shown(`[dir=auto], ${CONTROLS}`)) {
    const overhang = overhangOf(part);
    if (overhang > 0) faults.push(`${nameOf(part)} sticks out by ${overhang} px`);
  }
  for (const control of shown(CONTROLS)) {
    const box = control.getBoundingClientRect();
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    if (Math.min(width, height) < SMALLEST_TARGET) {
      faults.push(`${nameOf(control)} is only ${width} × ${height}`);
    }
    const cover = coverOf(control) && coverOnceScrolledTo(control);
    if (cover) faults.push(`${nameOf(control)} is covered by ${cover}`);
  }
  return faults;
}
