import { runManagementCommand, shareServer, startTestServer } from '../../tests/support/testServer';
import { startPreview } from './preview';

/** Starts the server and the preview, unless TEST_SERVER and PREVIEW_URL name running ones. */
export default async function startServers() {
  if (process.env.TEST_SERVER && process.env.PREVIEW_URL) return undefined;
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  const server = await startTestServer();
  runManagementCommand(server.environment, 'seed_database');
  shareServer(server);
  return () => Promise.all([preview.stop(), server.stop()]);
}
