import { orderBy, sortBy } from 'es-toolkit/array';
import type { FastifyInstance } from 'fastify';
import { homeQuerySchema, serviceParamsSchema } from '@/shared/contract/common';
import { mediaDownloadParamsSchema } from '@/shared/contract/media';
import { type ScheduleItem, scheduleQuerySchema } from '@/shared/contract/schedule';
import {
  type OfficeCopy,
  serviceListQuerySchema,
  type ServicePage,
  type ServiceSummary,
} from '@/shared/contract/services';
import { mediaFormats } from '@/shared/model/media';
import { formatFullName } from '@/shared/model/serviceContent';
import { buildSearchText, splitSearchTerms } from '@/shared/text/searchText';
import { toWallTime } from '@/shared/time/zonedTime';
import { sendError } from './scriptedAnswers';
import type { StandInOffice } from './standInOffice';

function listScheduleItems({ remoteId, version, content }: OfficeCopy): ScheduleItem[] {
  const { deceased, death, funeral } = content;
  const events = [
    { type: 'transfer', dateTime: funeral.transferDateTime, place: death.place },
    { type: 'funeral', dateTime: funeral.dateTime, place: funeral.ceremonyPlace },
  ] as const;
  const service = {
    serviceRemoteId: remoteId,
    serviceVersion: version,
    deceasedName: formatFullName(deceased),
  };
  return events.flatMap(({ type, dateTime, place }) =>
    dateTime ? [{ ...service, id: `${remoteId}:${type}`, type, dateTime, place }] : [],
  );
}

export function registerReadRoutes(server: FastifyInstance, office: StandInOffice): void {
  function listServices(homeId: string): OfficeCopy[] {
    return [...office.services.values()].filter((service) => service.homeId === homeId);
  }

  function toSummary(service: OfficeCopy): ServiceSummary {
    const { homeId: _homeId, content, ...summary } = service;
    const deceasedName = formatFullName(content.deceased);
    return { ...summary, localId: office.getLocalId(service), deceasedName };
  }

  server.get('/rules', async (request) =>
    office.getRuleSet(homeQuerySchema.parse(request.query).homeId),
  );

  server.get('/schedule', async (request) => {
    const { homeId, from, to } = scheduleQuerySchema.parse(request.query);
    const items = listServices(homeId)
      .flatMap(listScheduleItems)
      .filter(({ dateTime }) => {
        const { date } = toWallTime(dateTime, office.getRuleSet(homeId).timeZone);
        return from <= date && date <= to;
      });
    return sortBy(items, ['dateTime']);
  });

  server.get('/services', async (request): Promise<ServicePage> => {
    const { homeId, search = '', cursor, limit } = serviceListQuerySchema.parse(request.query);
    const matches = orderBy(listServices(homeId), ['updatedAt'], ['desc'])
      .map(toSummary)
      .filter(({ deceasedName, reference }) =>
        splitSearchTerms(search).every((term) =>
          buildSearchText(deceasedName, reference).includes(term),
        ),
      );
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + limit;
    return {
      items: matches.slice(startIndex, endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  });

  server.get('/services/:remoteId', async (request, reply) => {
    const { remoteId } = serviceParamsSchema.parse(request.params);
    return office.services.get(remoteId) ?? sendError(reply, 404);
  });

  server.get('/services/:remoteId/media/:mediaId', async (request, reply) => {
    const image = office.media.get(mediaDownloadParamsSchema.parse(request.params).mediaId);
    if (!image) return sendError(reply, 404);
    return reply.type(mediaFormats[image.kind].contentType).send(image.bytes);
  });

  server.get('/services/:remoteId/documents', async () => [{ kind: 'mandate', title: 'Mandate' }]);

  server.post('/services/:remoteId/documents/:kind/link', async () => ({
    path: '/documents/stand-in',
    expiresAt: '2100-01-01T00:00:00.000Z',
  }));

  server.get('/documents/stand-in', async () => 'Run `npm run dev` to see real documents.');
}
