import { DAY } from '../samples';
import { openTablet } from './tablet';

export const wrongClock = (dice) => dice.pick([0, 1, 3_600_000, 400 * DAY]) * dice.pick([1, -1]);

async function stepSync(tablet, steps) {
  if (!tablet.account || tablet.isAsked) return;
  for (let taken = 0; taken < steps && (await tablet.step()); taken++);
}

/** Syncing, and all that can befall it. */
export const FAULTS = {
  syncALittle: ({ dice }, tablet) => stepSync(tablet, 1 + dice.below(12)),
  syncFully: (_world, tablet) => stepSync(tablet, Infinity),
  lateRequest: ({ network }) => network.deliverLate(),
  crash: (_world, tablet) => tablet.restart(),

  async fullDisk(_world, tablet) {
    tablet.disk.full = true;
    await stepSync(tablet, 3);
    tablet.disk.full = false;
  },

  changeNetwork({ dice }, tablet) {
    tablet.isOffline = dice.chance(0.35);
  },

  jumpClock({ dice }, tablet) {
    tablet.clockError = wrongClock(dice);
  },

  waitForPurge(world) {
    world.time += world.dice.pick([10, 31, 31]) * DAY;
    world.server.purge();
  },

  backUpServer: ({ server, restores }) => restores.push(server.backUp()),

  restoreServer({ dice, ledger, restores }) {
    ledger.serverWasReplaced = true;
    dice.pick(restores)();
  },

  rejectSome({ dice, server }) {
    const ending = dice.chance(0.5) ? /[0-7]$/ : /^$/;
    server.faults.rejects = ({ id }) => ending.test(id);
  },

  signOut: (_world, tablet) => tablet.signOut(),

  /** Signs in, or answers the question that signing in raised. */
  async attendToAccount({ dice }, tablet) {
    if (!tablet.account) tablet.account = dice.chance(0.7) ? 'main' : 'other';
    else if (tablet.isAsked) await (dice.chance(0.7) ? tablet.consent() : tablet.signOut());
  },

  async eraseAccount({ server }, tablet) {
    if (!tablet.account || tablet.isOffline) return;
    server.eraseAccount(tablet.account);
    await tablet.signOut();
  },

  /** Ink of the lost tablet's that another one shows is from then on that one's to keep. */
  async loseTablet(world, tablet) {
    await tablet.stop();
    tablet.isLost = true;
    tablet.sqlite.close();
    world.tablets[world.tablets.indexOf(tablet)] = await openTablet(world);
    for (const heir of world.tablets) {
      for (const { ink } of heir.pages()) {
        for (const stroke of ink.map((id) => world.ledger.strokes.get(id))) {
          if (stroke.tablet === tablet) Object.assign(stroke, { tablet: heir, saw: ink });
        }
      }
    }
  },
};
