import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { type Config, readConfig, SettingError } from './config';
import { createLog } from './log';

/** Longer than the slowest request, which is answered within 8 s. */
const STOP_WITHIN_MS = 10_000;

async function listen(app: FastifyInstance, { HOST, PORT }: Config): Promise<string> {
  await app.ready();
  return app.listen({ host: HOST, port: PORT, backlog: 4096 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SettingError(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${code}.`);
  });
}

/** Runs an app as this process: a bad setting stops the start, and a signal lets open requests finish. */
export async function serve(
  env: Record<string, string | undefined>,
  build: (config: Config, log: Logger) => Promise<FastifyInstance>,
): Promise<void> {
  const log = createLog();
  try {
    const config = readConfig(env);
    const app = await build(config, log);
    closeWithGrace({ delay: STOP_WITHIN_MS, logger: false }, async ({ err, signal }) => {
      if (err) log.fatal({ fault: err }, 'Stopping after an uncaught fault');
      else log.info({ signal }, 'Stopping');
      await app.close();
    });
    log.info(`Listening on ${await listen(app, config)}`);
  } catch (error) {
    if (!(error instanceof SettingError)) throw error;
    process.stderr.write(`${error.message}\n`, () => process.exit(1));
  }
}
