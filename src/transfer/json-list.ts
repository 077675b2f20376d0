// Stops at a bracket, or at the quote of a string that this piece does not finish.
const UP_TO_BRACKET = /[^"{}[\]]*(?:"[^"\\]*(?:\\[^][^"\\]*)*"[^"{}[\]]*)*/y;

/** Characters, for one item or for all that is outside the list. */
const LONGEST_PART = 1 << 20;
const DEEPEST = 32;

/**
 * Reads a JSON object that holds one very long list of objects, a piece of text at a time. It only
 * finds where items end; `JSON.parse` reads them. Text that is not such JSON throws a SyntaxError.
 */
export class JsonListReader {
  private readonly listOpening: RegExp;
  private place: 'before' | 'inside' | 'after' = 'before';
  private beforeList = '';
  private unread = '';
  private scanned = 0;
  private depth = 0;
  private hasItems = false;

  constructor(key: string) {
    this.listOpening = new RegExp(`"${key}"\\s*:\\s*\\[$`);
  }

  /** The items that this text completes. */
  push(piece: string): unknown[] {
    const text = this.unread + piece;
    let [at, start, end] = [this.scanned, 0, 0];
    for (;;) {
      UP_TO_BRACKET.lastIndex = at;
      UP_TO_BRACKET.test(text);
      const bracket = text[UP_TO_BRACKET.lastIndex];
      if (bracket === undefined || bracket === '"') break;
      const from = at;
      at = UP_TO_BRACKET.lastIndex + 1;
      this.depth += bracket === '{' || bracket === '[' ? 1 : -1;
      if (this.depth > DEEPEST) throw new SyntaxError('Nested too deeply');

      if (this.place === 'inside') {
        if (this.depth === 2) end = at;
        else if (this.depth === 1) [end, this.place] = [at - 1, 'after'];
      } else if (this.opensList(text.slice(from, at))) {
        [start, end, this.place, this.beforeList] = [at, at, 'inside', text.slice(0, at)];
      }
    }

    this.unread = text.slice(end);
    this.scanned = at - end;
    if (this.unread.length > LONGEST_PART) throw new SyntaxError('A part is too long');
    return this.parseItems(text.slice(start, end));
  }

  /** Whether the text so far stops in the middle of the object. */
  get unfinished(): boolean {
    return this.depth > 0;
  }

  /** The object's other members, as far as they are known. Undefined before the list begins. */
  members(): unknown {
    if (this.place === 'before') return undefined;
    return JSON.parse(this.beforeList + (this.unfinished ? ']}' : this.unread));
  }

  private opensList(text: string): boolean {
    return this.place === 'before' && this.depth === 2 && this.listOpening.test(text);
  }

  private parseItems(text: string): unknown[] {
    // After the first item the text starts with a comma, which needs something before it.
    const items: unknown[] = this.hasItems
      ? JSON.parse(`[null${text}]`).slice(1)
      : JSON.parse(`[${text}]`);
    this.hasItems ||= items.length > 0;
    return items;
  }
}
