import escapeHtml from 'escape-html';

/** Only `html` can make one, so text that it did not escape can't pass for markup. */
class Markup {
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
  }

  toString(): string {
    return this.source;
  }
}
export type { Markup };

type Content = Markup | string | number | false | null | Content[];

/** A template that escapes whatever is put into it, unless that came from another such template. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + render(contents[index])).join(''));
}

function render(content: Content = null): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  return content instanceof Markup ? content.toString() : escapeHtml(String(content));
}

/** Text as a quoted string for a style sheet, where HTML's escapes would be shown as they are. */
export function cssString(text: string): Markup {
  const codes = Array.from(
    text,
    (character) => `\\${(character.codePointAt(0) ?? 0).toString(16)}`,
  );
  return new Markup(`'${codes.join('')}'`);
}
