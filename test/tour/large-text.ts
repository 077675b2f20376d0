/**
 * Does what a phone's text size setting does. react-native-web drops `maxFontSizeMultiplier` and
 * `allowFontScaling`, so they are read from React's own record of each text.
 */
export function enlargeText(page, scale) {
  return page.addInitScript((factor) => {
    const { insertRule } = CSSStyleSheet.prototype;
    const scaled = `$1:calc($2 * min(${factor}, var(--largest-text, ${factor})))`;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      return insertRule.call(this, rule.replace(/(font-size|line-height):(\d+px)/g, scaled), index);
    };

    function limitOf(text) {
      const key = Object.keys(text).find((name) => name.startsWith('__reactFiber'));
      for (let owner = text[key]?.return; owner && !owner.stateNode; owner = owner.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return factor;
    }

    new MutationObserver(() => {
      for (const text of document.querySelectorAll('[dir=auto]')) {
        text.style.setProperty('--largest-text', limitOf(text));
      }
    }).observe(document, { childList: true, characterData: true, subtree: true });
  }, scale);
}
