/** Something that the server relies on failed. The message holds no token or content. */
export class Outage extends Error {}
