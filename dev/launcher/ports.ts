import { once } from 'node:events';
import { createServer } from 'node:net';
import { z } from 'zod';

const defaultPorts = { SERVER_PORT: 4000, PROVIDER_PORT: 4001, PREVIEW_PORT: 8081 };
const portSchema = z.coerce.number().int().min(1).max(65_535);

type PortVariable = keyof typeof defaultPorts;

export function getPort(variable: PortVariable): number {
  const port = portSchema.safeParse(process.env[variable] || defaultPorts[variable]).data;
  if (!port) throw new Error(`${variable} must be a port number from 1 to 65535`);
  return port;
}

/** Like `getPort`, and throws if another program listens on the port. */
export async function getAvailablePort(variable: PortVariable): Promise<number> {
  const port = getPort(variable);
  // macOS and Windows let a wildcard listener and a loopback listener share a port.
  for (const host of ['0.0.0.0', 'localhost']) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
      throw new Error(
        `Port ${port} is not available (${code}). ` +
          `Stop the program that uses it, or set ${variable} to another port`,
      );
    });
    await once(server.close(), 'close');
  }
  return port;
}
