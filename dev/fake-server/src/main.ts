import { z } from 'zod';

import { createApp } from './app';
import { createClock } from './clock';

const environmentSchema = z.object({
  FAKE_SERVER_HOST: z.string().default('127.0.0.1'),
  FAKE_SERVER_PORT: z.coerce.number().int().min(1).max(65_535).default(8090),
  DEV_CLOCK_START: z.iso.datetime({ offset: true }).optional(),
});

const { data: environment, error } = environmentSchema.safeParse(process.env);
if (error) {
  console.error(z.prettifyError(error));
  process.exit(1);
}

const { FAKE_SERVER_HOST: host, FAKE_SERVER_PORT: port, DEV_CLOCK_START: clockStart } = environment;
const clock = clockStart === undefined ? Date.now : createClock(Date.parse(clockStart));

createApp(clock).listen(port, host, (listenError) => {
  if (listenError) throw listenError;
  console.log(`Fake server listening on http://${host}:${port}`);
});
