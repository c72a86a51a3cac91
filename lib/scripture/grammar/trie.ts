export type TrieEntry<Token> = readonly [spelling: string, token: Token];

let nodeCount = 0;

/** Spellings that share their first `depth` characters. It only branches where it is read. */
export class Trie<Token extends { weight: number }> {
  /** Unique among all tries. */
  readonly id = nodeCount++;
  /** What the characters so far spell. */
  readonly tokens: Token[];
  /** The greatest weight of any spelling that starts this way. */
  readonly heaviest: number;
  private branches?: Map<string, Trie<Token>>;

  constructor(
    private readonly entries: readonly TrieEntry<Token>[],
    readonly depth = 0
  ) {
    this.tokens = entries.filter((entry) => entry[0].length === depth).map((entry) => entry[1]);
    this.heaviest = entries.reduce((most, entry) => Math.max(most, entry[1].weight), 0);
  }

  get children(): ReadonlyMap<string, Trie<Token>> {
    this.branches ??= this.branch();
    return this.branches;
  }

  private branch() {
    const groups = new Map<string, TrieEntry<Token>[]>();
    for (const entry of this.entries) {
      const char = entry[0].charAt(this.depth);
      const group = groups.get(char);
      if (group) group.push(entry);
      else if (char) groups.set(char, [entry]);
    }
    return new Map([...groups].map(([char, group]) => [char, new Trie(group, this.depth + 1)]));
  }
}
