import type { Ruling } from '@/contract/bodies';
import type { Database } from '../database/Database';

export interface RuledPage {
  pageId: string;
  ruling: Ruling;
}

/** Each asked page, with its present `inkVersion` and whether its stored picture shows that. */
const LOOK_UP = `
  SELECT asked.*, image, ifnull(page.inkVersion, 0) AS inkVersion,
    stored.inkVersion IS ifnull(page.inkVersion, 0) AND stored.ruling IS asked.ruling AS isCurrent
  FROM (SELECT value ->> 'pageId' AS pageId, value ->> 'ruling' AS ruling FROM json_each(?)) AS asked
  LEFT JOIN page_activity AS page USING (pageId)
  LEFT JOIN thumbnails AS stored USING (pageId)`;

/** Small pictures of pages, kept so that each is drawn once. */
export function createThumbnailCache(database: Database) {
  return {
    /** The page's last picture, which may be out of date. */
    async find(page: RuledPage) {
      const [found] = await database.all<{
        image: string | null;
        inkVersion: number;
        isCurrent: 0 | 1;
      }>(LOOK_UP, [JSON.stringify([page])]);
      return found;
    },

    staleAmong: (pages: readonly RuledPage[]) =>
      database.all<RuledPage>(`SELECT pageId, ruling FROM (${LOOK_UP}) WHERE NOT isCurrent`, [
        JSON.stringify(pages),
      ]),

    /** Keeps nothing of a page that was purged while it was being drawn. */
    save: ({ pageId, ruling }: RuledPage, inkVersion: number, image: string) =>
      database.run(
        'REPLACE INTO thumbnails SELECT id, ?, ?, ? FROM records WHERE id = ? AND body NOT NULL',
        [inkVersion, ruling, image, pageId]
      ),
  };
}
