import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { type AxiosInstance, create as createAxios } from 'axios';

import { loadEnvironment, PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/environment';

export interface Mail {
  to: string[];
  subject: string;
  body: string;
}

export interface TestServer {
  origin: string;
  /** Calls the endpoints in dev/e2e_server/application.py. */
  control: AxiosInstance;
  /** Returns the mail that the server has sent during this test. */
  listMail: () => Promise<Mail[]>;
  /** For the rest of this test, sends mail to an SMTP server that rejects it. */
  rejectMail: () => Promise<void>;
  /** Returns an XLSX file with these rows. */
  buildWorkbook: (rows: (string | number)[][]) => Promise<Buffer>;
  stop: () => Promise<void>;
}

/** Starts the real server on a free loopback port, with a scratch database of its own. */
export async function startServer(): Promise<TestServer> {
  const child = spawn(PYTHON_PATH, ['-m', 'e2e_server', 'serve'], {
    cwd: SERVER_DIRECTORY,
    env: { ...loadEnvironment(), DATABASE_URL: process.env.TEMPLATE_DATABASE_URL },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const origin = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).once('line', resolve);
    exited.then(([code]) => reject(new Error(`The server exited with code ${code}.`)), reject);
  });
  const control = createAxios({ baseURL: `${origin}/test-control`, proxy: false });

  return {
    origin,
    control,
    listMail: async () => (await control.get<Mail[]>('/mail')).data,
    rejectMail: () => control.post('/mail/rejection'),
    buildWorkbook: async (rows) =>
      (await control.post<Buffer>('/workbook', rows, { responseType: 'arraybuffer' })).data,
    stop: async () => {
      child.stdin.end();
      await exited;
    },
  };
}
