import assert from 'node:assert/strict';
import { createFakeServer } from '../../support/fakeSyncServer';
import { DAY } from '../samples';
import { createDice } from './dice';
import { EDITS } from './edits';
import { FAULTS, wrongClock } from './faults';
import { INVARIANTS } from './invariants';
import { createLedger } from './ledger';
import { createNetwork } from './network';
import { openTablet } from './tablet';

const TABLETS = 3;
const STEPS = 150;
const ACTIONS = { ...EDITS, ...FAULTS };

// biome-ignore format: one row per kind of action
const EVERYDAY = {
  write: 20, move: 4, erase: 4, undoErase: 2, judgeInk: 4,
  newNote: 1, rename: 3, tag: 2, addPage: 2, deletePage: 1.5, deleteNote: 1.5, restoreFromTrash: 1,
  exportBackup: 0.7, importBackup: 0.7,
  syncALittle: 22, syncFully: 14, lateRequest: 2, crash: 3, fullDisk: 1,
  changeNetwork: 4, jumpClock: 2, waitForPurge: 3,
  backUpServer: 1, restoreServer: 0.5, rejectSome: 0.5,
  signOut: 0.5, attendToAccount: 6, eraseAccount: 0.1, loseTablet: 0.2,
};

const MIXES = [
  EVERYDAY,
  { ...EVERYDAY, addPage: 5, deletePage: 7, deleteNote: 6, restoreFromTrash: 4, waitForPurge: 8 },
  { ...EVERYDAY, deleteNote: 3, waitForPurge: 6, backUpServer: 4, restoreServer: 4, rejectSome: 2 },
  {
    ...EVERYDAY,
    deleteNote: 4,
    crash: 8,
    signOut: 4,
    attendToAccount: 14,
    eraseAccount: 0.7,
    loseTablet: 1,
  },
];

async function createWorld(seed) {
  const dice = createDice(seed);
  const server = createFakeServer(() => world.time);
  server.faults.pageSize = dice.pick([1, 3, 8, 500, 500]);
  const ledger = createLedger();
  const world = {
    time: Date.UTC(2027, 0, 1),
    dice,
    server,
    ledger,
    network: createNetwork({ dice, server, ledger }),
    tablets: [],
    backups: [],
    restores: [server.backUp()],
  };
  while (world.tablets.length < TABLETS)
    world.tablets.push(Object.assign(await openTablet(world), { clockError: wrongClock(dice) }));
  return world;
}

async function syncUntilQuiet(world, tablets = world.tablets) {
  for (let round = 0; round < 10; round++) {
    const before = world.server.clock();
    for (const tablet of tablets) {
      await FAULTS.syncFully(world, tablet);
      if (tablet.isAsked) await FAULTS.syncFully(world, tablet.consent());
    }
    if (world.server.clock() === before) return;
  }
  assert.fail('The tablets never fell quiet');
}

/** Ends every fault, and lets a purge pass. Returns a new tablet that has synced after it. */
async function comeToRest(world) {
  world.network.isRough = false;
  world.server.faults.rejects = () => false;
  for (const tablet of world.tablets) {
    if (tablet.account === 'other') await tablet.signOut();
    await tablet.restart();
    Object.assign(tablet, { account: 'main', isOffline: false });
  }
  await syncUntilQuiet(world);
  world.time += 31 * DAY;
  world.server.purge();
  await syncUntilQuiet(world);
  world.server.faults.pageSize = 500;
  const fresh = await openTablet(world);
  await syncUntilQuiet(world, [fresh]);
  return fresh;
}

/** Lives through one seeded history of edits and faults. Rejects if an invariant breaks. */
export async function simulate(seed: number, onStep = (_action, _tablet, _world) => {}) {
  const world = await createWorld(seed);
  const { dice, tablets, ledger } = world;
  try {
    await EDITS.newNote(world, tablets[0]);
    await syncUntilQuiet(world);
    for (let step = 0; step < STEPS; step++) {
      world.time += dice.pick([0, 1, 1000, 600_000]);
      const action = dice.weighted(MIXES[seed % MIXES.length]);
      const index = dice.below(TABLETS);
      await ACTIONS[action](world, tablets[index]);
      onStep(action, index, world);
    }
    const fresh = await comeToRest(world);
    tablets.push(fresh);
    onStep('comeToRest', TABLETS, world);
    for (const check of INVARIANTS) await check(world, fresh);
    return { wasMasked: ledger.masked.size > 0 };
  } finally {
    for (const { sqlite } of tablets) sqlite.close();
  }
}
