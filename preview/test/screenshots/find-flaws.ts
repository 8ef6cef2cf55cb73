/** Runs in the page, and lists text that is cut short, runs off the screen or splits mid-word. */
export function findFlaws(): string[] {
  const flaws = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  while (texts.nextNode()) {
    const text = texts.currentNode;
    const box = text.parentElement;
    if (!box.checkVisibility() || box.closest('[aria-hidden=true]')) continue;
    if (box.clientWidth > 0 && box.scrollWidth > box.clientWidth + 1)
      flaws.push(`"${text.data}" is cut`);

    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d]+([:/.,]\d+)*/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [first, second] = range.getClientRects();
      // Some drug names and e-mail addresses are wider than the screen, and have to break.
      const hasToBreak = word.length > 17 || text.data.includes('@');
      if (second?.top > first?.top && !hasToBreak) flaws.push(`"${word}" is split`);
      if (first?.left < 0 || first?.right > innerWidth) flaws.push(`"${word}" is off the screen`);
    }
  }
  return [...new Set(flaws)];
}
