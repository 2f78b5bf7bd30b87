import {
  dropRequest,
  dropResponse,
  forwardRequest,
  type Interceptor,
  interceptOnce,
  respondWithError,
  servePortalPage,
  truncateRequest,
  truncateResponse,
} from '../support/sync/interceptors';
import { expireUploads } from '../support/sync/officeRecords';
import type { RunContext } from './runContext';
import type { Fault, RequestFaultName } from './scenario';

const ACCESS_TOKEN_OVERRUN = { minutes: 16 };

function createRequestFaults({ server, serverClock, homeId, phone }: RunContext) {
  return {
    lostRequest: dropRequest,
    lostResponse: dropResponse,
    serverError: respondWithError(503),
    serverErrorAfterCommit: (request) =>
      dropResponse(request).catch(() => respondWithError(500)(request)),
    captivePortal: servePortalPage,
    truncatedBody: (request) =>
      request.route.startsWith('PUT') ? truncateRequest(request) : truncateResponse(request),
    expiredToken({ forward }) {
      serverClock.advanceTime(ACCESS_TOKEN_OVERRUN);
      return forward();
    },
    expiredUploads: ({ forward }) => expireUploads(server, homeId).then(() => forward()),
    restartAfterCommit: (request) => dropResponse(request).finally(phone.device.killProcess),
  } satisfies Record<RequestFaultName, Interceptor>;
}

function scheduleFault(context: RunContext, fault: Fault) {
  const { phone, injectedFaults } = context;
  if ('route' in fault) {
    const injectFault: Interceptor = (request) => {
      injectedFaults.push(fault.name);
      return createRequestFaults(context)[fault.name](request);
    };
    phone.setInterceptor(interceptOnce(fault.route, injectFault, fault.skipCount));
    return;
  }
  const { sqlDriver, killProcess } = phone.device;
  let statementCount = 0;
  sqlDriver.setStatementHook(() => {
    if (statementCount++ !== fault.skipCount) return;
    injectedFaults.push(fault.name);
    if (fault.name === 'restart') killProcess();
    else sqlDriver.setWritesFailing(true);
  });
}

/** Syncs as after a reconnect, and restarts the app if `fault` has killed it. */
export async function syncWithFault(context: RunContext, fault: Fault) {
  const { phone } = context;
  scheduleFault(context, fault);
  const wasKilled = await Promise.race([
    phone.device.whenKilled.then(() => true),
    phone.syncUntilIdle({ skipBackoff: true }).then(() => false),
  ]);
  phone.setInterceptor(forwardRequest);
  phone.device.sqlDriver.setStatementHook(null);
  phone.device.sqlDriver.setWritesFailing(false);
  if (wasKilled) await phone.restart();
}
