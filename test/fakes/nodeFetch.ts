import type { Fetch } from '@/device/network';

/** jest-expo replaces the global fetch, so the Jest environment keeps Node's as `nodeFetch`. */
export const nodeFetch: Fetch = (globalThis as { nodeFetch?: Fetch }).nodeFetch ?? fetch;
