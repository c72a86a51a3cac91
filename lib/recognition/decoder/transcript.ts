export interface Transcript {
  text: string;
  /** The step at which each character was seen. */
  steps: number[];
  /** Its part of all the readings' weight. */
  share: number;
}

/** The text so far, from its end backwards. */
export interface Trail {
  text: string;
  at: number;
  before: Trail | null;
}

export function transcribe(last: Trail | null, share: number): Transcript {
  let text = '';
  const steps: number[] = [];
  for (let trail = last; trail; trail = trail.before) {
    text = trail.text + text;
    while (steps.length < text.length) steps.push(trail.at);
  }
  return { text, steps: steps.reverse(), share };
}

/** Scales shares to add up to 1, and puts the largest first. */
export function rank(transcripts: Transcript[]): Transcript[] {
  const total = transcripts.reduce((sum, { share }) => sum + share, 0);
  return transcripts
    .map((transcript) => ({ ...transcript, share: transcript.share / total }))
    .sort((a, b) => b.share - a.share);
}
