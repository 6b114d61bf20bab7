import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { runExpo } from '../../support/expo-cli';

/** Exports the production-mode web bundle of `dev/` to `outputDirectory` and serves it on a free loopback port. */
export async function startPreviewServer(outputDirectory: string) {
  await runExpo('dev', ['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory, maxAge: '1h' });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
