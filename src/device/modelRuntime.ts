import { Asset } from 'expo-asset';
import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import type { ModelName, Runtime } from '@/recognition/runtime';

import lineFinder from '../../assets/models/line-finder.onnx';
import lineReader from '../../assets/models/line-reader.onnx';
import { GreyPixels } from '../../modules/panna-native';

const MODEL_ASSETS: Record<ModelName, number> = {
  'line-finder': lineFinder,
  'line-reader': lineReader,
};

export const modelRuntime: Runtime = {
  Tensor,

  async loadModel(name, options) {
    // In a release build this only unpacks the file from the app.
    const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
    if (!localUri) throw new Error(`The ${name} model is not in the app.`);
    // By path, because loading from bytes drops the options.
    return InferenceSession.create(decodeURIComponent(localUri.replace(/^file:\/\//, '')), options);
  },

  async decodeGrey(imageUri) {
    const size = await GreyPixels.imageSize(imageUri);
    return { ...size, pixels: await GreyPixels.decodeGrey(imageUri) };
  },
};
