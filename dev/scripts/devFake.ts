import { loadDevSettings, runDevServers } from './devServers';
import { requireServerPackages } from './prerequisites';
import { runScript } from './script';

void runScript(async () => {
  requireServerPackages();
  const settings = await loadDevSettings();
  const port = settings.ports.api;
  const setFaults = `curl -X PUT http://localhost:${port}/faults -d`;
  console.log(`
  The fake server keeps its data in memory until it stops.

  Delay requests   ${setFaults} '{"delaySeconds": 20}'
  Fail requests    ${setFaults} '{"status": 503}'   (or 401, 403, 429, 500)
  Back to normal   ${setFaults} '{}'
`);
  await runDevServers(
    `server/.venv/bin/python -m fake_server --host 0.0.0.0 --port ${port}`,
    settings,
  );
});
