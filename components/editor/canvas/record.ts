import { type SkCanvas, Skia, type SkPicture } from '@shopify/react-native-skia';

/** Like Skia's `createPicture`, but frees the recorder, which a browser never would. */
export function record(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
