/** A condition whose one parameter is `idsOf(records)`. */
export const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

export const idsOf = (records: readonly { id: string }[]) =>
  JSON.stringify(records.map(({ id }) => id));
