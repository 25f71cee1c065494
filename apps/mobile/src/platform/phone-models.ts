import type { ModelName } from '@grain/reader';
import detect from '@grain/reader/models/detect.onnx';
import prepare from '@grain/reader/models/prepare.onnx';
import recognise from '@grain/reader/models/recognise.onnx';
import straighten from '@grain/reader/models/straighten.onnx';
import warp from '@grain/reader/models/warp.onnx';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

const BUNDLED: Record<ModelName, number> = { prepare, warp, detect, recognise, straighten };

/**
 * The runtime drops its options when given a buffer, can fail on a file inside the iOS bundle, and does not decode
 * a URL. So each model is copied to the cache, under a name that changes with its content, and given as a plain path.
 */
export async function loadModel(name: ModelName): Promise<string> {
  const asset = Asset.fromModule(BUNDLED[name]);
  const copy = new File(Paths.cache, `reader-${name}-${asset.hash}.onnx`);
  if (!copy.exists) {
    const { localUri, uri } = await asset.downloadAsync();
    // Moved into place, so that a crash never leaves half a model.
    const partial = new File(Paths.cache, `reader-${name}.part`);
    await new File(localUri ?? uri).copy(partial, { overwrite: true });
    await partial.move(copy, { overwrite: true });
  }
  return decodeURIComponent(copy.uri.replace(/^file:\/\//, ''));
}
