import { asyncNoop } from 'es-toolkit/function';
import type { SecureStore } from '@/device/secureStore';
import type { TemporaryImages } from '@/device/temporaryImages';

export const localSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

/** A temporary image is a `blob:` URL, so none outlives the page. */
export const blobImages: TemporaryImages = {
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteImage: async (uri) => URL.revokeObjectURL(uri),
  deleteAllImages: asyncNoop,
};
