/** Import this first, and the phone's native photo libraries are doubles. */
import { rmSync } from 'node:fs';

import { MODEL_NAMES } from '@grain/reader';

import { ROOT } from './files';

jest.mock('expo-file-system', () => require('./files').expoFileSystem);
jest.mock('expo-asset', () => require('./files').expoAsset);
jest.mock('expo-image-manipulator', () => require('./images').expoImageManipulator);
jest.mock('react-native-nitro-image', () =>
  require('./late-require').lateRequire(() => {
    require('react-native-nitro-modules').NitroModules.createHybridObject('ImageFactory');
    return require('./images').nitroImage;
  }),
);
jest.mock('onnxruntime-react-native', () =>
  require('./late-require').lateRequire(() => jest.requireActual('onnxruntime-react-native')),
);

for (const name of MODEL_NAMES) {
  const file = require.resolve(`@grain/reader/models/${name}.onnx`);
  jest.doMock(file, () => file);
}

afterAll(() => rmSync(ROOT, { recursive: true }));
