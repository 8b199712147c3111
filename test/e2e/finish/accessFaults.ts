import type Axe from 'axe-core';

declare const axe: typeof Axe;

type Remembering = Element & { readableAs?: Set<string> };

/**
 * Runs in the page, so it can use nothing from outside itself. Contrast takes most of axe's time,
 * so words that have passed are measured again only when their size or colours change.
 */
export async function accessFaults(coloursOnly: boolean) {
  function lookOf(words: Element) {
    const { color, fontSize, fontWeight } = getComputedStyle(words);
    const look = [color, fontSize, fontWeight];
    for (let ground: Element | null = words; ground; ground = ground.parentElement) {
      const { backgroundColor, opacity } = getComputedStyle(ground);
      look.push(backgroundColor, opacity);
    }
    return look.join();
  }

  for (const words of document.querySelectorAll<Remembering>('*')) {
    words.toggleAttribute('data-readable', words.readableAs?.has(lookOf(words)) ?? false);
  }
  axe.configure({ rules: [{ id: 'color-contrast', selector: ':not([data-readable])' }] });
  const { violations, passes } = await axe.run(
    { exclude: ['[aria-hidden=true]:has(main)'] },
    {
      runOnly: coloursOnly
        ? ['color-contrast']
        : ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      resultTypes: ['violations', 'passes'],
      selectors: false,
      elementRef: true,
    },
  );
  for (const { element } of passes.find(({ id }) => id === 'color-contrast')?.nodes ?? []) {
    const words: Remembering = element!;
    (words.readableAs ??= new Set()).add(lookOf(words));
  }

  const plain = (text: string) => text.replace(/ (class|style)="[^"]*"/g, '').replace(/\s+/g, ' ');
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => plain(`${id}: ${html} ${failureSummary}`)),
  );
}
