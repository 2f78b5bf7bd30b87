import { z } from 'zod';
import { type AccessLogEntry, accessLogResponseSchema } from '@/shared/contract/accessLog';
import { healthResponseSchema } from '@/shared/contract/common';
import {
  documentLinkSchema,
  documentListSchema,
  type ServiceDocument,
} from '@/shared/contract/documents';
import { mediaUploadResponseSchema } from '@/shared/contract/media';
import { type ScheduleItem, scheduleResponseSchema } from '@/shared/contract/schedule';
import {
  type OfficeCopy,
  officeCopySchema,
  type Receipt,
  receiptSchema,
  type ServicePage,
  servicePageSchema,
  type SubmitServiceRequest,
} from '@/shared/contract/services';
import { mediaFormats, type MediaKind } from '@/shared/model/media';
import { receivedRuleSetSchema, type RuleSet } from '@/shared/rules/ruleSet';
import { type AccessTokenProvider, createAuthorizedClient } from './authorizedClient';
import { createJsonBody, type HttpClient, type HttpRequest } from './httpClient';
import { computeTransferTimeoutMs } from './timeouts';

interface MediaUpload {
  localId: string;
  kind: MediaKind;
  mediaId: string;
  sha256: string;
  bytes: Uint8Array;
  signal: AbortSignal;
}

interface MediaDownload {
  remoteId: string;
  kind: MediaKind;
  mediaId: string;
}

interface ServiceListQuery {
  search?: string;
  cursor?: string;
  limit?: number;
}

/** The calls of a signed-in user. Each rejects with an `ApiError`. */
export interface OfficeApi {
  checkHealth(): Promise<unknown>;
  getRuleSet(homeId: string): Promise<RuleSet>;
  getSchedule(homeId: string, range: { from: string; to: string }): Promise<ScheduleItem[]>;
  listServices(homeId: string, query?: ServiceListQuery): Promise<ServicePage>;
  getOfficeCopy(homeId: string, remoteId: string, purpose: 'open' | 'cache'): Promise<OfficeCopy>;
  /** Resolves only to a receipt that echoes the request's `submissionId`. */
  submitService(homeId: string, request: SubmitServiceRequest): Promise<Receipt>;
  /** Resolves to the `remoteKey`, once the server has echoed `sha256`. */
  uploadMedia(homeId: string, upload: MediaUpload): Promise<string>;
  downloadMedia(homeId: string, download: MediaDownload): Promise<Uint8Array>;
  listDocuments(homeId: string, remoteId: string): Promise<ServiceDocument[]>;
  /** Resolves to a short-lived absolute URL. */
  createDocumentUrl(homeId: string, remoteId: string, kind: string): Promise<string>;
  /** Resolves to the ids of the entries that the server now holds. */
  uploadAccessLog(entries: AccessLogEntry[]): Promise<string[]>;
}

export function createOfficeApi(
  httpClient: HttpClient,
  tokenProvider: AccessTokenProvider,
): OfficeApi {
  const { serverUrl, sendRequest } = createAuthorizedClient(httpClient, tokenProvider);
  const getJson = <Result>(
    path: string,
    query: HttpRequest<Result>['query'],
    responseSchema: z.ZodType<Result>,
  ): Promise<Result> => sendRequest({ method: 'GET', path, query, responseSchema });

  return {
    checkHealth: () =>
      httpClient.sendRequest({
        method: 'GET',
        path: '/health',
        responseSchema: healthResponseSchema,
      }),

    getRuleSet: (homeId) => getJson('/rules', { homeId }, receivedRuleSetSchema),

    getSchedule: (homeId, { from, to }) =>
      getJson('/schedule', { homeId, from, to }, scheduleResponseSchema),

    listServices: (homeId, { search, cursor, limit } = {}) =>
      getJson('/services', { homeId, search, cursor, limit: limit?.toString() }, servicePageSchema),

    getOfficeCopy: (homeId, remoteId, purpose) =>
      getJson(`/services/${remoteId}`, { homeId, purpose }, officeCopySchema),

    submitService: (homeId, request) =>
      sendRequest({
        method: 'POST',
        path: '/services',
        query: { homeId },
        body: createJsonBody(request),
        responseSchema: receiptSchema.refine(
          (receipt) => receipt.submissionId === request.submissionId,
        ),
      }),

    async uploadMedia(homeId, { localId, kind, mediaId, sha256, bytes, signal }) {
      const { remoteKey } = await sendRequest({
        method: 'PUT',
        path: `/media/${localId}/${kind}`,
        query: { homeId, mediaId, sha256 },
        body: { contentType: mediaFormats[kind].contentType, data: bytes },
        timeoutMs: computeTransferTimeoutMs(bytes.length),
        signal,
        responseSchema: mediaUploadResponseSchema.refine((upload) => upload.sha256 === sha256),
      });
      return remoteKey;
    },

    downloadMedia: (homeId, { remoteId, kind, mediaId }) =>
      sendRequest({
        method: 'GET',
        path: `/services/${remoteId}/media/${mediaId}`,
        query: { homeId },
        timeoutMs: computeTransferTimeoutMs(mediaFormats[kind].maxBytes),
        responseSchema: z.instanceof(Uint8Array),
      }),

    listDocuments: (homeId, remoteId) =>
      getJson(`/services/${remoteId}/documents`, { homeId }, documentListSchema),

    async createDocumentUrl(homeId, remoteId, kind) {
      const { path } = await sendRequest({
        method: 'POST',
        path: `/services/${remoteId}/documents/${encodeURIComponent(kind)}/link`,
        query: { homeId },
        responseSchema: documentLinkSchema,
      });
      return `${serverUrl}${path}`;
    },

    async uploadAccessLog(entries) {
      const { receivedIds } = await sendRequest({
        method: 'POST',
        path: '/access-log',
        body: createJsonBody({ entries }),
        responseSchema: accessLogResponseSchema,
      });
      return receivedIds;
    },
  };
}
