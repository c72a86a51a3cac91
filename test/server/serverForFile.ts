import { startTestServer, type TestServer } from '../support/syncServer';
import { clientOf } from './client';

/** Runs one server for a file's tests, which keep apart by signing in to new accounts. */
export function serverForFile(settings?: Record<string, string>) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settings));
  });
  afterAll(() => server.stop?.());
  const signIn = async (subject?: string) => clientOf(server.url, await server.token(subject));
  return { server, signIn };
}
