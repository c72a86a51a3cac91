// Writes training strips to standard output for as long as they are read: feed.ts INK_DIR SEED
import { pipeline } from 'node:stream/promises';
import { seedRandom } from './random';
import { loadWriters } from './recorded/writers';
import { createSampler } from './samples';
import { packStrips } from './strips';

const [inkFolder, seed] = process.argv.slice(2);
seedRandom(seed);
pipeline(packStrips(createSampler(loadWriters(inkFolder, 'training'))), process.stdout);
