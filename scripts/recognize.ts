// Reads pages of ink, or typed text, with the app's own recogniser: see docs/recognition.md.
import { Console } from 'node:console';
import { pointsFromSamples } from '@/lib/ink/points';
import { unpaced } from '@/lib/pace';
import { findReferences } from '@/lib/recognition/findReferences';
import { createInkRecognizer } from '@/services/recognition/createInkRecognizer';
import { createNodeNetwork } from '@/services/recognition/nodeNetwork';
import { type Case, readCases } from './readCases';
import { typedLines } from './typedLines';

const USAGE = `Usage: npm run recognize -- FILE
Each line of FILE is {"id": …, "strokes": [[[x, y], …], …]} or {"id": …, "text": "…"}.`;

const recognizer = createInkRecognizer(createNodeNetwork());

function readLines({ strokes, text }: Case) {
  if (!strokes) return typedLines(text ?? '');
  const traces = strokes
    .filter((stroke) => stroke.length > 0)
    .map((stroke, index) => ({
      id: String(index),
      points: pointsFromSamples(stroke.map(([x, y]) => ({ x, y }))),
    }));
  return recognizer.readPage(traces, [], unpaced);
}

async function main([file, ...extra]: string[]) {
  if (!file || file.startsWith('-') || extra.length > 0) throw new Error(USAGE);
  // The model's runtime logs as it starts, and standard output is only for answers.
  globalThis.console = new Console(process.stderr);
  for (const question of readCases(file)) {
    const lines = await readLines(question);
    const references = findReferences(lines).references.map(
      ({ passage, status, confidence, candidates, rawText }) => ({
        ...passage,
        status,
        confidence,
        rawText,
        candidates,
      })
    );
    const text = lines.map((line) => line.text).join('\n');
    process.stdout.write(`${JSON.stringify({ id: question.id, text, references })}\n`);
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
