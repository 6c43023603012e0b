// These functions run in the page, so they cannot refer to anything else in this module.

export function setSystemLocale(locale) {
  if (navigator.languages[0] === locale) return;
  Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
  window.dispatchEvent(new Event('languagechange'));
}

/**
 * After a change of layout direction, Chromium paints a view with clipped content at its previous
 * sideways offset until the view is scrolled.
 */
export function resetHorizontalScroll() {
  for (const element of document.querySelectorAll('div')) {
    const { direction, overflow } = getComputedStyle(element);
    if (overflow !== 'hidden') continue;
    element.scrollLeft = direction === 'rtl' ? -1 : 1;
    element.scrollLeft = 0;
  }
}

/** Scales text as a phone's font size setting does, which react-native-web does not implement. */
export function setFontScale(fontScale) {
  for (const element of document.querySelectorAll('[data-scaled]')) {
    Object.assign(element.style, JSON.parse(element.dataset.scaled));
    delete element.dataset.scaled;
  }
  if (fontScale === 1) return;

  // MAX_FONT_SCALE.fixed of styles/tokens.js, which AppText applies itself when `isFixed` is set.
  const FIXED_TEXT_SCALE_LIMIT = 1.3;

  // The props that limit scaling are not in the DOM, only on the element's React components.
  function getScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    // The props of an outer component take precedence over those that it passes down.
    let limit = Infinity;
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, isFixed, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) limit = 1;
      else if (isFixed) limit = FIXED_TEXT_SCALE_LIMIT;
      else if (maxFontSizeMultiplier) limit = maxFontSizeMultiplier;
    }
    return limit;
  }

  for (const element of document.querySelectorAll('[dir=auto], input')) {
    const { style } = element;
    const factor = Math.min(fontScale, getScaleLimit(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = JSON.stringify({
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    });
    style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal') style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

/** Resolves once nothing has changed or scrolled for several frames, or after `maxFrameCount` frames. */
export async function waitForStableLayout({ stableFrameCount, maxFrameCount }) {
  let lastChangeFrame = 0;
  let frame = 0;
  function recordChange() {
    lastChangeFrame = frame;
  }
  const observer = new MutationObserver(recordChange);
  document.addEventListener('scroll', recordChange, { capture: true });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (frame - lastChangeFrame < stableFrameCount && frame < maxFrameCount) {
    await new Promise(requestAnimationFrame);
    frame += 1;
  }
  observer.disconnect();
  document.removeEventListener('scroll', recordChange, { capture: true });
}

/** Returns the topmost scroll view that has content below its visible part, or undefined. */
export function findScrollableView() {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  return [...root.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight - element.scrollTop > element.clientHeight + 8 &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden=true]'),
  );
}

/** Sets the scroll position and returns the previous one. */
export function swapScrollTop(element, scrollTop) {
  const previousScrollTop = element.scrollTop;
  element.scrollTop = scrollTop;
  return previousScrollTop;
}

/** Drops later timeouts of 2 s or more, so that a transient state lasts through all variants. */
export function suspendTimeouts() {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...rest) =>
    delayMs >= 2000 ? 0 : setTimeout(callback, delayMs, ...rest);
}

/** Makes the database and the position fix obey `window.faults`. It runs before the app does. */
export function installFaultyDevice() {
  window.faults = {};
  const injectFault = (name, call) => {
    if (window.faults[name] === 'hang') return new Promise(() => {});
    return window.faults[name] === 'fail' ? Promise.reject(new Error(`${name} fault`)) : call();
  };

  window.createWeighpointStandIns = ({ openDatabase, location }) => ({
    async openDatabase() {
      const connection = await openDatabase();
      for (const method of ['getAllAsync', 'runAsync']) {
        const runStatement = connection[method].bind(connection);
        connection[method] = (...parameters) =>
          injectFault('database', () => runStatement(...parameters));
      }
      return connection;
    },
    location: { ...location, getPosition: () => injectFault('position', location.getPosition) },
  });
}
