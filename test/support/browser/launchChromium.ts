import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath = executableNames
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

/** Launches a browser in which `serverHost` is the loopback port `serverPort`, and no other host exists. */
export function launchChromium(serverHost: string, serverPort: number) {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      `--host-resolver-rules=MAP ${serverHost} 127.0.0.1:${serverPort}, MAP * ~NOTFOUND`,
      // A page that Playwright serves has no address, so Chromium would deny it the loopback server.
      '--disable-features=LocalNetworkAccessChecks',
    ],
  });
}
