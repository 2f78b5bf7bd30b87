import { getAvailablePort } from './launcher/ports';
import { reportFailure } from './launcher/reportFailure';
import { runPreview } from './launcher/runPreview';
import { startStandInServer } from './standIn/startStandInServer';

async function startStandIn(): Promise<void> {
  const serverPort = await getAvailablePort('SERVER_PORT');
  const previewPort = await getAvailablePort('PREVIEW_PORT');
  const server = await startStandInServer({ host: '0.0.0.0', port: serverPort });
  const hintLines = [
    'The server is the stand-in, and forgets everything when it stops.',
    'To choose its answer to the next Send (200, 401, 409, 422, 5xx or "timeout"):',
    `  curl --json '{"answer":422}' http://localhost:${serverPort}/control/next-answer`,
  ];
  await runPreview({ previewPort, serverPort, hintLines }).finally(() => server.close());
}

startStandIn().catch(reportFailure);
