/** What a phone does when its text size is doubled. These functions run in the page. */

/** Code that asks for `fontScale` hears 2. The preview's entry lends its `Dimensions` for this. */
export function doubleFontScale() {
  addEventListener('phoneready', () => {
    const { Dimensions } = window;
    const double = () => Object.assign(Dimensions.get('window'), { fontScale: 2 });
    double();
    Dimensions.addEventListener('change', double);
  });
}

/** Scales each text up to its own limit. A browser drops those props, so they are read from React. */
export function scaleText(scale: number) {
  function componentsAround(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    const components = [];
    for (let at = element[key]?.return; at && typeof at.type !== 'string'; at = at.return) {
      components.push({ name: at.type?.name, ...at.memoizedProps });
    }
    return components;
  }

  for (const text of document.querySelectorAll(':is([dir], input, textarea):not([data-scaled])')) {
    const components = componentsAround(text);
    const limits = components.map((props) =>
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier,
    );
    const growth = Math.min(scale, limits.find(Boolean) ?? scale);
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.style.fontSize = `calc(${growth} * ${fontSize})`;
    text.style.lineHeight = `calc(${growth} * ${lineHeight})`;
    // The system draws a screen's header at a fixed size, which is largest on Android.
    if (components.some(({ name }) => name === 'HeaderTitle')) {
      text.style.font = '700 20px Roboto, sans-serif';
    }
    text.dataset.scaled = '';
  }
}
