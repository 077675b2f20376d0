import type { Page } from '@playwright/test';

const YOGA_MODULE_URL = '/node_modules/yoga-layout/dist/src/load.js';

/** Call it before `findYogaDifferences`, which imports Yoga's WebAssembly build in the page. */
export async function serveYoga(page: Page): Promise<void> {
  await page.route('**/node_modules/yoga-layout/**', (route) =>
    route.fulfill({ path: `.${new URL(route.request().url()).pathname}` }),
  );
}

/**
 * Lays the screen out again with Yoga, React Native's layout engine, whose flexbox differs from the
 * browser's. Lists each text that needs more lines there, and each input that is narrower.
 */
export function findYogaDifferences(page: Page): Promise<string[]> {
  return page.evaluate(compareLayouts, YOGA_MODULE_URL);
}

/** Runs in the page. */
async function compareLayouts(moduleUrl: string): Promise<string[]> {
  const TOLERANCE_PX = 6;
  globalThis.yogaInstance ??= await (await import(moduleUrl)).loadYoga();
  const yoga = globalThis.yogaInstance;
  const config = yoga.Config.create();
  // React Native's default.
  config.setErrata(yoga.ERRATA_ALL);
  config.setPointScaleFactor(0);

  const measureContainer = document.createElement('div');
  measureContainer.style.cssText = 'position: fixed; width: 9999px; visibility: hidden';
  document.body.append(measureContainer);

  /** `getConstant('ALIGN', 'flex-end')` is `yoga.ALIGN_FLEX_END`. */
  const getConstant = (prefix, keyword) =>
    yoga[`${prefix}_${keyword.toUpperCase().replaceAll('-', '_')}`];

  /** A number for pixels, a string for a percentage, and undefined for a keyword. */
  function parseLength(value) {
    if (value.endsWith('px')) return parseFloat(value);
    return value.endsWith('%') ? value : undefined;
  }

  function applyFlexStyle(node, getStyle) {
    node.setFlexDirection(getConstant('FLEX_DIRECTION', getStyle('flex-direction')));
    node.setFlexWrap(getConstant('WRAP', getStyle('flex-wrap')) ?? yoga.WRAP_NO_WRAP);
    node.setJustifyContent(
      getConstant('JUSTIFY', getStyle('justify-content')) ?? yoga.JUSTIFY_FLEX_START,
    );
    node.setAlignContent(getConstant('ALIGN', getStyle('align-content')) ?? yoga.ALIGN_FLEX_START);
    node.setAlignItems(getConstant('ALIGN', getStyle('align-items')) ?? yoga.ALIGN_STRETCH);
    node.setAlignSelf(getConstant('ALIGN', getStyle('align-self')));
    if (getStyle('flex-basis') === '0%') {
      // The browser expands the `flex` shorthand, which has another meaning in Yoga.
      node.setFlex(Number(getStyle('flex-grow')));
    } else {
      node.setFlexGrow(Number(getStyle('flex-grow')));
      node.setFlexShrink(Number(getStyle('flex-shrink')));
      node.setFlexBasis(parseLength(getStyle('flex-basis')) ?? 'auto');
    }
    node.setGap(yoga.GUTTER_COLUMN, parseLength(getStyle('column-gap')));
    node.setGap(yoga.GUTTER_ROW, parseLength(getStyle('row-gap')));
  }

  function applyBoxStyle(node, getStyle) {
    node.setWidth(parseLength(getStyle('width')));
    node.setHeight(parseLength(getStyle('height')));
    // react-native-web adds minimums of 0, which React Native does not set.
    node.setMinWidth(parseLength(getStyle('min-width')) || undefined);
    node.setMinHeight(parseLength(getStyle('min-height')) || undefined);
    node.setMaxWidth(parseLength(getStyle('max-width')));
    node.setMaxHeight(parseLength(getStyle('max-height')));
    if (['absolute', 'fixed'].includes(getStyle('position')))
      node.setPositionType(yoga.POSITION_TYPE_ABSOLUTE);
    if ([getStyle('overflow-x'), getStyle('overflow-y')].includes('auto'))
      node.setOverflow(yoga.OVERFLOW_SCROLL);
    for (const side of ['left', 'top', 'right', 'bottom']) {
      const edge = getConstant('EDGE', side);
      node.setMargin(edge, parseLength(getStyle(`margin-${side}`)) ?? 'auto');
      node.setPadding(edge, parseLength(getStyle(`padding-${side}`)));
      const hasBorder = getStyle(`border-${side}-style`) !== 'none';
      if (hasBorder) node.setBorder(edge, parseLength(getStyle(`border-${side}-width`)));
      node.setPosition(edge, parseLength(getStyle(side)));
    }
  }

  /** The size of `element`'s content at a CSS `width`. */
  function measureContent(element, width) {
    const clone = element.cloneNode(true);
    clone.style.cssText += `; position: static; margin: 0; padding: 0; border: 0;
      min-width: 0; min-height: 0; max-width: none; width: ${width}`;
    if (getComputedStyle(element).display === 'block') clone.style.display = 'block';
    measureContainer.replaceChildren(clone);
    return clone.getBoundingClientRect();
  }

  function measureLeaf(element, availableWidth, widthMode) {
    let width = measureContent(element, 'max-content').width;
    if (widthMode === yoga.MEASURE_MODE_EXACTLY) width = availableWidth;
    if (widthMode === yoga.MEASURE_MODE_AT_MOST) width = Math.min(width, availableWidth);
    // The extra tenth of a pixel absorbs Yoga's single-precision rounding.
    return { width, height: measureContent(element, `${width + 0.1}px`).height };
  }

  const leaves = new Map();
  function buildNode(element) {
    const styleMap = element.computedStyleMap();
    const getStyle = (property) => String(styleMap.get(property));
    const isHiddenScreen = element.ariaHidden === 'true' && getStyle('position') === 'absolute';
    if (getStyle('display') === 'none' || isHiddenScreen) return null;

    const node = yoga.Node.create(config);
    applyFlexStyle(node, getStyle);
    applyBoxStyle(node, getStyle);
    if (element.matches('[dir=auto], input, textarea')) {
      node.setMeasureFunc((width, widthMode) => measureLeaf(element, width, widthMode));
      leaves.set(element, node);
    } else if (getStyle('display') === 'flex') {
      const childNodes = [...element.children].map(buildNode).filter(Boolean);
      childNodes.forEach((childNode, index) => node.insertChild(childNode, index));
    }
    return node;
  }

  const rootNodes = [...document.querySelectorAll('#root, [aria-modal=true]')].map(buildNode);
  for (const rootNode of rootNodes) rootNode.calculateLayout(innerWidth, innerHeight);

  const differences = new Set<string>();
  for (const [element, node] of leaves) {
    if (element.matches('input, textarea')) {
      const isNarrower = node.getComputedWidth() < element.offsetWidth - TOLERANCE_PX;
      if (isNarrower) differences.add(`narrower input: ${element.ariaLabel}`);
    } else if (node.getComputedHeight() > element.offsetHeight + TOLERANCE_PX) {
      differences.add(`more lines: ${element.textContent}`);
    }
  }

  for (const rootNode of rootNodes) rootNode.freeRecursive();
  measureContainer.remove();
  return [...differences];
}
