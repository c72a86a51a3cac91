import { createStore } from 'zustand/vanilla';
import type { ChangeFeed } from '@/services/records/changes';
import { createLiveView, type LiveView, type LoadStatus } from '../library/liveView';
import type { BackgroundReading } from './backgroundReading';

/** What can change an answer. */
export interface Sources {
  changes: ChangeFeed;
  backgroundReading: BackgroundReading;
}

export interface LiveQuery<Question, Answer> extends LiveView {
  status: LoadStatus;
  question: Question;
  /** It stays while the next one loads, so that the screen never blanks between keys. */
  answer: Answer | null;
  ask(question: Question): Promise<void>;
}

/** The editor's changes count once they are read, so an open drawer asks nothing at each stroke. */
const exceptFromEditor = (changes: ChangeFeed): ChangeFeed => ({
  ...changes,
  subscribe: (listener) =>
    changes.subscribe((change) => change.origin !== 'editor' && listener(change)),
});

/** A question about the notes, whose answer keeps up with edits and with what has been read. */
export function createLiveQuery<Question, Answer>(
  { changes, backgroundReading }: Sources,
  first: Question,
  answerTo: (question: Question) => Promise<Answer>
) {
  return createStore<LiveQuery<Question, Answer>>()((set, get) => {
    const { reload, follow } = createLiveView(exceptFromEditor(changes), () =>
      answerTo(get().question).then(
        (answer) => set({ status: 'ready', answer }),
        () => set({ status: 'failed' })
      )
    );
    return {
      status: 'loading',
      question: first,
      answer: null,
      reload,

      ask(question) {
        set({ question });
        return reload();
      },

      follow() {
        const ignoreEdits = follow();
        const ignoreReadings = backgroundReading.subscribe((now, before) => {
          if (now.revision !== before.revision) reload();
        });
        return () => {
          ignoreEdits();
          ignoreReadings();
        };
      },
    };
  });
}
