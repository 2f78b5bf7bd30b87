import { nodeFetch } from '../../fakes/nodeFetch';
import { createNativeModule } from './createNativeModule';

class NativeResponse extends globalThis.expo.SharedObject {
  nodeResponse!: Response;

  get _rawHeaders() {
    return [...this.nodeResponse.headers];
  }

  get status() {
    return this.nodeResponse.status;
  }

  text() {
    return this.nodeResponse.text();
  }
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}

  async start(url: string, init: RequestInit, body: Uint8Array<ArrayBuffer> | null) {
    this.response.nodeResponse = await nodeFetch(url, { ...init, body });
  }

  cancel() {}
}

/** The native layer of expo/fetch, which is the phone's global `fetch`, over Node's. */
export const fetchModules = {
  ExpoFetchModule: createNativeModule({ NativeRequest, NativeResponse }),
};
