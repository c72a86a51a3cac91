import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import bundledModel from '@/assets/model/ink.tflite';
import type { InkNetwork } from './InkNetwork';
import { createLazyNetwork } from './lazyNetwork';

export function createTabletNetwork(): InkNetwork {
  return createLazyNetwork(async () => {
    // An Android release keeps assets as resources, which the library cannot open. This copies the
    // model out of the app into a file.
    const { localUri } = await Asset.fromModule(bundledModel).downloadAsync();
    if (!localUri) throw new Error('The handwriting model is missing from the app');
    const model = await loadTensorflowModel({ url: localUri }, []);
    return async (window) => {
      const [scores] = await model.run([window.buffer]);
      // The next run overwrites this buffer.
      return new Float32Array(scores).slice();
    };
  });
}
