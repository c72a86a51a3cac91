export const readings = '';
