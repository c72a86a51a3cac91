import type { Ruling } from '@/contract/bodies';
import type { CoreServices } from '../core';

export function createNotes({ database, records, device }: CoreServices) {
  return {
    list: () =>
      database.all<{ id: string; title: string }>(
        'SELECT id, title FROM live_notes ORDER BY changedAt DESC'
      ),

    /** Saves a note with one blank page, and returns its id. */
    async create(title: string, ruling: Ruling) {
      const id = device.newId();
      const createdAt = new Date(device.now()).toISOString();
      await records.edit([
        { kind: 'note', id, parentId: null, body: { title, ruling, tagIds: [], createdAt } },
        { kind: 'page', id: device.newId(), parentId: id, body: { position: 0 } },
      ]);
      return id;
    },
  };
}
