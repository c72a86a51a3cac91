import type { Page } from '@playwright/test';
import { PAGE_WIDTH } from '@/lib/ink/page';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const sheetOfPaper = (page: Page, number = 1) =>
  page.getByLabel(`Page ${number}`, { exact: true });

/** From the note list to a blank page that takes the pen. */
export async function newNote(page: Page) {
  await button(page, 'New note').first().click();
  await sheetOfPaper(page).waitFor();
}

/** A real pen and real fingers, through Chromium's own input pipeline. */
export async function handOn(page: Page) {
  const cdp = await page.context().newCDPSession(page);

  /** One pen event, in window coordinates. */
  const pen = (type, [x, y, force = 0.5], extra = {}) =>
    cdp.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      pointerType: 'pen',
      button: 'left',
      clickCount: 1,
      ...(type === 'mouseReleased' ? { buttons: 0 } : { buttons: 1, force }),
      ...extra,
    });

  /** Fingers as `[x, y]` in window coordinates: all that are down, or none to lift them. */
  const touch = (type, fingers = []) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([x, y], id) => ({ x, y, id })),
    });

  /** Turns page units into window coordinates. */
  async function onPage(number = 1) {
    const box = await sheetOfPaper(page, number).boundingBox();
    const scale = box.width / PAGE_WIDTH;
    return ([x, y, force]) => [box.x + x * scale, box.y + y * scale, force];
  }

  return {
    pen,
    touch,
    onPage,

    /** Draws `[x, y]` paths, given in page units. Each awaited event costs a frame, so all go at once. */
    async draw(paths, number = 1) {
      const place = await onPage(number);
      const strokes = paths.map((path) => path.map(place));
      await Promise.all(
        strokes.flatMap((points) => [
          ...points.map((point, i) => pen(i === 0 ? 'mousePressed' : 'mouseMoved', point)),
          pen('mouseReleased', points.at(-1)),
        ])
      );
    },

    /** Slides fingers from one set of places to another. */
    async slide(from, to, steps = 6) {
      await touch('touchStart', from);
      for (let step = 1; step <= steps; step++) {
        const along = (start, end) => start + ((end - start) * step) / steps;
        await touch(
          'touchMove',
          from.map(([x, y], i) => [along(x, to[i][0]), along(y, to[i][1])])
        );
      }
      await touch('touchEnd');
    },
  };
}
