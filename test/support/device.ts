import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { createCoreServices } from '@/services/core';
import { createMemoryStore } from '@/services/device/memoryStore';
import { nodeSqlite } from './sqlite';

export const testDevice = (overrides = {}) => ({
  now: () => Date.now(),
  newId: () => randomUUID(),
  nextTurn: () => setImmediate(),
  preferences: createMemoryStore(),
  secrets: { ...createMemoryStore(), lasting: true },
  ...overrides,
});

/** The real core services, over an empty in-memory database. */
export async function openCore(deviceOverrides = {}) {
  const { connect, sqlite, disk } = nodeSqlite();
  const core = createCoreServices(connect, testDevice(deviceOverrides));
  await core.database.open();
  return { ...core, sqlite, disk };
}
