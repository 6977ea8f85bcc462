/** Runs in the page. Returns a description of each readability or layout fault in the topmost layer. */
export function findLayoutFaults(language) {
  const MIN_FONT_PIXELS = 16;
  const MIN_CONTRAST = 7;
  const MIN_TARGET_PIXELS = 48;
  const TOLERANCE = 1;
  // At twice the font size, a word of 12 letters is wider than a 320-pixel screen's content.
  const MAY_WRAP_MID_WORD = /[a-z]{12}/i;
  const LATIN_ALLOWED_IN_HINDI = /English|https?:\S+|xlsx|csv|UTF/gi;

  const faults = [];
  const layer =
    [...document.querySelectorAll('[aria-modal=true]')].findLast((element) =>
      element.checkVisibility(),
    ) ?? document.body;

  function getAncestors(element) {
    return element ? [element, ...getAncestors(element.parentElement)] : [];
  }

  function getLuminance(color) {
    const [red, green, blue] = color
      .match(/[\d.]+/g)
      .map((value) => value / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  }

  function checkLegibility(element, text, color = getComputedStyle(element).color) {
    const background = getAncestors(element)
      .map((ancestor) => getComputedStyle(ancestor).backgroundColor)
      .find((value) => !value.startsWith('rgba'));
    const ratio = getLuminance(color) / getLuminance(background ?? 'rgb(255, 255, 255)');
    if (Math.max(ratio, 1 / ratio) < MIN_CONTRAST) faults.push(`low contrast: ${text}`);
    if (parseFloat(getComputedStyle(element).fontSize) < MIN_FONT_PIXELS)
      faults.push(`small text: ${text}`);
  }

  function checkTranslation(text) {
    const isRawKey = /^[a-z]\w+(\.\w+)+$|\{\{|undefined|NaN/.test(text);
    const isEnglishInHindi =
      language === 'hi' && /[A-Za-z]{2}/.test(text.replace(LATIN_ALLOWED_IN_HINDI, ''));
    if (isRawKey || isEnglishInHindi) faults.push(`untranslated: ${text}`);
  }

  function getLineBoxes(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    // A text rectangle includes the font's line gap, which holds no ink.
    return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height * 0.06,
      bottom: bottom - height * 0.06,
    }));
  }

  function isClipped(element, box, axis, startEdge, endEdge) {
    for (const ancestor of getAncestors(element)) {
      const style = getComputedStyle(ancestor);
      if (/auto|scroll/.test(style[axis])) return false;
      const isBoundary =
        style[axis] === 'hidden' ||
        ancestor.matches('button') ||
        parseFloat(style.borderLeftWidth) > 0;
      const bounds = ancestor.getBoundingClientRect();
      if (
        isBoundary &&
        (box[startEdge] < bounds[startEdge] - TOLERANCE ||
          box[endEdge] > bounds[endEdge] + TOLERANCE)
      )
        return true;
    }
    return false;
  }

  const words = [];
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const text = node.data.trim();
    if (
      !text ||
      !element.checkVisibility({ opacityProperty: true }) ||
      /feather/i.test(getComputedStyle(element).fontFamily)
    )
      continue;
    checkLegibility(element, text);
    checkTranslation(text);

    const scroller = getAncestors(element).find((ancestor) =>
      /auto|scroll/.test(getComputedStyle(ancestor).overflowY),
    );
    for (const { 0: word, index } of node.data.matchAll(/[^\s/-]+/g)) {
      const boxes = getLineBoxes(node, index, index + word.length);
      if (
        new Set(boxes.map((box) => Math.round(box.top))).size > 1 &&
        !MAY_WRAP_MID_WORD.test(word) &&
        !text.includes('://')
      )
        faults.push(`word split across lines: ${word}`);
      if (
        boxes.some(
          (box) =>
            isClipped(element, box, 'overflowX', 'left', 'right') ||
            isClipped(element, box, 'overflowY', 'top', 'bottom'),
        )
      ) {
        faults.push(`clipped: ${text}`);
      }
      words.push(...boxes.map((box) => ({ ...box, node, scroller })));
    }
  }

  words.forEach((a, index) => {
    const overlapping = words
      .slice(index + 1)
      .find(
        (b) =>
          a.node !== b.node &&
          a.scroller === b.scroller &&
          Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
          Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE,
      );
    if (overlapping) faults.push(`overlapping: ${a.node.data} / ${overlapping.node.data}`);
  });

  for (const target of layer.querySelectorAll(
    'input, textarea, button, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]',
  )) {
    if (!target.checkVisibility()) continue;
    const name = target.ariaLabel ?? target.textContent;
    const { width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_PIXELS - 0.5)
      faults.push(`small target (${width} × ${height}): ${name}`);
    checkTranslation(name);
    if (target.value) checkLegibility(target, name);
    if (target.inputMode === 'decimal' && target.scrollWidth > target.clientWidth + TOLERANCE)
      faults.push(`clipped: ${name}`);
    if (target.placeholder)
      checkLegibility(target, name, getComputedStyle(target, '::placeholder').color);
  }

  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return [...new Set(faults)];
}
