interface InterceptedRequest {
  /** The method and the path, such as `POST /services`. */
  route: string;
  init: RequestInit;
  /** Sends the request to the server. */
  forward(overrides?: RequestInit): Promise<Response>;
}

/** Handles each request of the app in place of `fetch`. */
export type Interceptor = (request: InterceptedRequest) => Promise<Response>;

export const forwardRequest: Interceptor = ({ forward }) => forward();

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('fetch failed'));

export const stallRequest: Interceptor = () => new Promise(() => {});

export const dropResponse: Interceptor = async (request) => {
  await (await request.forward()).text();
  return dropRequest(request);
};

export const truncateRequest: Interceptor = ({ init, forward }) =>
  forward({ body: (init.body as Uint8Array).slice(0, -1) });

export const truncateResponse: Interceptor = async ({ forward }) => {
  const response = await forward();
  return new Response((await response.text()).slice(0, -1), { status: response.status });
};

export const servePortalPage: Interceptor = async () =>
  new Response('<html><body>Accept the terms to go online</body></html>', {
    headers: { 'Content-Type': 'text/html' },
  });

/** Answers as the office server does, without forwarding the request. */
export function respondWithError(status: number, headers?: Record<string, string>): Interceptor {
  return async () =>
    Response.json({ code: `status_${status}`, message: `Message ${status}` }, { status, headers });
}

/** Applies `interceptor` to one request whose route matches, after `skipCount` such requests. */
export function interceptOnce(
  routePattern: string | RegExp,
  interceptor: Interceptor,
  skipCount = 0,
): Interceptor {
  let matchCount = 0;
  return (request) => {
    if (!request.route.match(routePattern)) return request.forward();
    matchCount += 1;
    return matchCount === skipCount + 1 ? interceptor(request) : request.forward();
  };
}
