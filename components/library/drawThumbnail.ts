import { ImageFormat } from '@shopify/react-native-skia';
import { cachedOutline, renderPage } from '@/components/ink/paint';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/ink/page';
import type { DrawThumbnail } from '@/stores/library/thumbnails';

const WHOLE_PAGE = { x: 0, y: 0, w: PAGE_WIDTH, h: PAGE_HEIGHT };

/** Enough for a card on a tablet's screen, at two pixels to the point. */
const PIXELS_WIDE = 480;
const QUALITY = 80;

export const drawThumbnail: DrawThumbnail = async (ruling, strokes, pace) => {
  for (const stroke of strokes) {
    cachedOutline(stroke);
    await pace();
  }
  const image = renderPage({ ruling, strokes }, WHOLE_PAGE, PIXELS_WIDE / PAGE_WIDTH);
  try {
    await pace();
    return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, QUALITY)}`;
  } finally {
    image.dispose();
  }
};
