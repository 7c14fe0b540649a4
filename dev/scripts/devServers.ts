import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import logins from '../demo_data/logins.json';
import { type Environment, loadEnvironment, ROOT_DIRECTORY } from './environment';
import { requireFreePort } from './prerequisites';

const POLL_INTERVAL_MS = 500;

export interface DevSettings {
  environment: Environment;
  lanAddress: string;
  ports: { api: number; metro: number; preview: number };
}

async function reservePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  await requireFreePort(port, variableName);
  return port;
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_ADDRESS ?? external?.address ?? 'localhost';
}

export async function loadDevSettings(): Promise<DevSettings> {
  const lanAddress = getLanAddress();
  const ports = {
    api: await reservePort('API_PORT', 8000),
    metro: await reservePort('METRO_PORT', 8081),
    preview: await reservePort('PREVIEW_PORT', 8082),
  };
  const environment = loadEnvironment({
    PUBLIC_URL: `http://${lanAddress}:${ports.api}`,
    CORS_ALLOWED_ORIGINS: `http://localhost:${ports.preview},http://127.0.0.1:${ports.preview}`,
  });
  return { environment, lanAddress, ports };
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

async function waitUntilReady({ ports }: DevSettings): Promise<void> {
  const urls = [
    `http://127.0.0.1:${ports.api}/health`,
    `http://127.0.0.1:${ports.metro}/status`,
    `http://127.0.0.1:${ports.preview}/status`,
  ];
  for (const url of urls) {
    while (!(await isResponding(url))) {
      await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
}

function printAddresses({ lanAddress, ports }: DevSettings): void {
  const loginLines = logins.staff.map(
    ({ email, outlet }) => `    ${email.padEnd(22)} ${outlet ? `worker at ${outlet}` : 'admin'}`,
  );
  console.log(`
  StokSetia is running. Press Ctrl-C to stop it.

  Phone (same Wi-Fi)   exp://${lanAddress}:${ports.metro}
  Browser preview      http://localhost:${ports.preview}
  API                  http://${lanAddress}:${ports.api}

  Test logins, all with the password ${logins.password}
${loginLines.join('\n')}
`);
}

/** Runs `apiCommand`, the phone's bundler and the browser preview until one exits or Ctrl-C. */
export async function runDevServers(apiCommand: string, settings: DevSettings): Promise<void> {
  const { environment, lanAddress, ports } = settings;
  const { result } = concurrently(
    [
      { name: 'api', command: apiCommand, env: environment },
      {
        name: 'phone',
        command: `expo start --port ${ports.metro}`,
        env: {
          EXPO_PUBLIC_API_URL: `http://${lanAddress}:${ports.api}`,
          REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
          ...environment,
        },
      },
      {
        name: 'preview',
        command: `expo start dev --web --port ${ports.preview}`,
        env: {
          EXPO_PUBLIC_API_URL: `http://localhost:${ports.api}`,
          BROWSER: 'none',
          ...environment,
        },
      },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  void waitUntilReady(settings).then(() => printAddresses(settings));
  // concurrently has already printed which command failed.
  await result.catch(() => (process.exitCode = 1));
}
