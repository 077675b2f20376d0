import escapeText from 'escape-html';

/** HTML that `html` made. A plain string is never taken for it, so users' text stays text. */
export interface Markup {
  readonly source: string;
}

export type Content = Markup | string | false | null | undefined | Content[];

function sourceOf(content: Content): string {
  if (!content) return '';
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  return typeof content === 'string' ? escapeText(content).replace(/\n/g, '<br>') : content.source;
}

/** A template whose strings are escaped and keep their line breaks. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: parts.map((part, index) => part + sourceOf(contents[index])).join('') };
}
