/** Runs in the page. Names every text or control that is cut off, overlaps another or scrolls. */
export function findLayoutFaults() {
  const SLACK = 1.5;
  const phone = document.getElementById('root');
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const all = (selector) => [...phone.querySelectorAll(selector)].filter(isShown);
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;

  function overlapOf(first, second) {
    const [one, other] = [first.getBoundingClientRect(), second.getBoundingClientRect()];
    return {
      width: Math.min(one.right, other.right) - Math.max(one.left, other.left),
      height: Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top),
    };
  }

  function sticksOut(element, container) {
    const whole = element.getBoundingClientRect();
    const inside = overlapOf(element, container);
    return whole.width - inside.width > SLACK || whole.height - inside.height > SLACK;
  }

  const faults = [];
  const texts = all('[dir=auto]');
  const parts = [...texts, ...all('button')];

  for (const part of parts) {
    const container = part.parentElement.closest('button') ?? phone;
    if (sticksOut(part, container)) faults.push(`sticks out: ${nameOf(part)}`);

    for (const other of parts) {
      const { width, height } = overlapOf(part, other);
      const areApart = !part.contains(other) && !other.contains(part);
      if (areApart && width > SLACK && height > SLACK) faults.push(`overlaps: ${nameOf(part)}`);
    }
  }

  for (const text of texts) {
    const halfLine = parseFloat(getComputedStyle(text).lineHeight) / 2;
    const losesLine = text.scrollHeight - text.clientHeight > halfLine;
    if (losesLine || text.scrollWidth - text.clientWidth > SLACK)
      faults.push(`cut off: ${nameOf(text)}`);
  }

  for (const box of all('div')) {
    const canScroll = getComputedStyle(box).overflowY === 'auto';
    if (canScroll && box.scrollHeight - box.clientHeight > SLACK) faults.push('scrolls');
  }
  return faults;
}
