import type { Ruling } from '@/contract/bodies';
import type { Database } from '../database/Database';

export interface RuledPage {
  pageId: string;
  ruling: Ruling;
}

interface Thumbnail extends RuledPage {
  inkVersion: number;
  image: string;
}

interface Found extends RuledPage {
  /** The page's last picture, and whether it shows the page as it is at `inkVersion`. */
  image: string | null;
  isCurrent: 0 | 1;
  inkVersion: number;
}

const LOOK_UP = `
  SELECT asked.*, image, ifnull(page.inkVersion, 0) AS inkVersion,
    stored.inkVersion IS ifnull(page.inkVersion, 0) AND stored.ruling IS asked.ruling AS isCurrent
  FROM (SELECT value ->> 'pageId' AS pageId, value ->> 'ruling' AS ruling FROM json_each(?)) AS asked
  LEFT JOIN page_activity AS page USING (pageId)
  LEFT JOIN thumbnails AS stored USING (pageId)`;

/** Small pictures of pages, kept so that each is drawn once. */
export function createThumbnailCache(database: Database) {
  return {
    find: (pages: readonly RuledPage[]) => database.all<Found>(LOOK_UP, [JSON.stringify(pages)]),

    staleAmong: (pages: readonly RuledPage[]) =>
      database.all<RuledPage>(`SELECT pageId, ruling FROM (${LOOK_UP}) WHERE NOT isCurrent`, [
        JSON.stringify(pages),
      ]),

    /** Keeps nothing of a page that was purged while it was being drawn. */
    save: (thumbnails: readonly Thumbnail[]) =>
      database.run(
        `REPLACE INTO thumbnails
         SELECT page.id, value ->> 'inkVersion', value ->> 'ruling', value ->> 'image'
         FROM json_each(?) CROSS JOIN records AS page ON page.id = value ->> 'pageId'
         WHERE body NOT NULL`,
        [JSON.stringify(thumbnails)]
      ),
  };
}
