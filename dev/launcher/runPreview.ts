import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { SAMPLE_PASSWORD, sampleUsers } from '../sampleData/sampleAccounts';

const POLL_INTERVAL_MS = 250;
const EMAIL_COLUMN_WIDTH = 26;

interface PreviewOptions {
  previewPort: number;
  serverPort: number;
  /** Printed after the addresses and the logins. */
  hintLines: string[];
}

function printInstructions({ previewPort, serverPort, hintLines }: PreviewOptions): void {
  const phoneLines = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(
      ({ address }) => `            http://${address}:${serverPort} from a phone on this network`,
    );
  const loginLines = Object.values(sampleUsers).map(
    ({ email, displayName, role }) =>
      `  ${email.padEnd(EMAIL_COLUMN_WIDTH)}${displayName}, ${role}`,
  );
  const paragraphs = [
    [
      'Cipresso is running. Ctrl-C stops it.',
      `  App       http://localhost:${previewPort}`,
      `  Server    http://localhost:${serverPort}`,
      ...phoneLines,
    ],
    [`Test logins, all with the password ${SAMPLE_PASSWORD}`, ...loginLines],
    hintLines,
  ];
  console.log(`\n${paragraphs.map((lines) => lines.join('\n')).join('\n\n')}\n`);
}

function isPreviewReady(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the browser preview until this process is told to stop. Rejects if the preview fails. */
export async function runPreview(options: PreviewOptions): Promise<void> {
  const port = String(options.previewPort);
  const preview = spawn(
    'npm',
    ['run', '--silent', '-w', 'preview', 'start', '--', '--port', port],
    {
      // Without a terminal as its input, Expo neither clears the screen nor intercepts Ctrl-C.
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: `http://localhost:${options.serverPort}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => preview.kill());

  async function printInstructionsWhenReady(): Promise<void> {
    while (preview.exitCode === null && preview.signalCode === null) {
      if (await isPreviewReady(options.previewPort)) return printInstructions(options);
      await delay(POLL_INTERVAL_MS);
    }
  }
  await Promise.all([once(preview, 'exit'), printInstructionsWhenReady()]);
  if (preview.exitCode && !preview.killed) {
    throw new Error(`The preview failed: exitCode=${preview.exitCode}`);
  }
}
