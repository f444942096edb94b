import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const CONTROLS =
  'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=option]';

function measure(controls: string): string[] {
  const shown = (selector: string) =>
    [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility({ visibilityProperty: true }));
  const name = (node: Element) =>
    node.getAttribute('data-testid') ?? node.getAttribute('aria-label') ?? node.textContent;
  const small = shown(controls).filter((node) => {
    const { width, height } = node.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const tiny = shown('body *').filter(
    (node) => !node.children.length && node.textContent && parseFloat(getComputedStyle(node).fontSize) < 12,
  );
  const wide = document.documentElement.scrollWidth > innerWidth;
  return [
    ...small.map((node) => `target under 44: ${name(node)}`),
    ...tiny.map((node) => `text under 12: ${name(node)}`),
    ...(wide ? ['the page scrolls sideways'] : []),
  ];
}

/** Axe finds nothing, every target is 44 points or more, and no text is under 12. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ iframes: false })');
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect([...found, ...(await page.evaluate(measure, CONTROLS))]).toEqual([]);
}
