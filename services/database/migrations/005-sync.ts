export const sync = '';
