import { FAKE_ANALYSER_ENVIRONMENT, shareServer, startTestServer } from './testServer';

/** Starts the server for the integration tests, unless TEST_SERVER names a running one. */
export default async function startServer() {
  if (process.env.TEST_SERVER) return;
  // Exiting normally on Ctrl-C runs the handlers that stop the server's processes.
  process.once('SIGINT', () => process.exit(130));
  globalThis.testServer = await startTestServer(FAKE_ANALYSER_ENVIRONMENT);
  shareServer(globalThis.testServer);
}
