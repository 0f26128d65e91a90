import type { Page } from '@playwright/test';

import { READING_LEADING, RUBY_VARIANTS, TEXT_VARIANTS } from '@/theme/typography';

/** Returns CSS that enlarges each text variant as the system font scale does on a phone. Browsers have no such scale. */
function createFontScaleCss(fontScale: number): string {
  const readings = Object.values(RUBY_VARIANTS).map(({ readingSize, maxScale }) => ({
    fontSize: readingSize,
    lineHeight: readingSize + READING_LEADING,
    maxScale,
  }));
  const rules = [...Object.values(TEXT_VARIANTS), ...Object.values(RUBY_VARIANTS), ...readings].map(
    ({ fontSize, lineHeight, maxScale }) => {
      const scale = Math.min(fontScale, maxScale);
      const selector = `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]`;
      return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`;
    },
  );
  return [...rules, `input, textarea { font-size: ${TEXT_VARIANTS.body.fontSize * fontScale}px !important }`].join(
    '\n',
  );
}

/** Enlarges the text of `page` and returns the launch option that selects the matching layouts. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<{ fontScale: string }> {
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, createFontScaleCss(fontScale));

  return { fontScale: String(fontScale) };
}
