/**
 * Many short texts, kept as one. A search then runs through them from match to match, where a look
 * at each text in turn would cost a call for every one.
 */
export class JoinedTexts {
  private readonly joined: string;
  /** Where each text starts, and where one more would. */
  private readonly starts = [0];
  private readonly positions: readonly number[];

  constructor(texts: readonly string[]) {
    this.joined = texts.join("\n");
    this.positions = texts.map((_, position) => position);
    for (const text of texts) this.starts.push(this.starts.at(-1)! + text.length + 1);
  }

  /** The positions of the texts that hold every word. A word has no line break in it. */
  holdingAll(words: readonly string[]): readonly number[] {
    return words.reduce((among, word) => this.holding(word, among), this.positions);
  }

  startsWith(position: number, word: string): boolean {
    return this.joined.startsWith(word, this.starts[position]);
  }

  private holding(word: string, among: readonly number[]): number[] {
    const { joined, starts } = this;
    let match = -1;
    return among.filter((position) => {
      if (match < starts[position]!) {
        const next = joined.indexOf(word, starts[position]);
        match = next < 0 ? Infinity : next;
      }
      return match < starts[position + 1]!;
    });
  }
}
