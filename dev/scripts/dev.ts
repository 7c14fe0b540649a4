import { loadDemoData, prepareDatabase } from './database';
import { loadDevSettings, runDevServers } from './devServers';
import { runScript } from './script';

void runScript(async () => {
  const settings = await loadDevSettings();
  console.log('Preparing the database…');
  prepareDatabase(settings.environment);
  loadDemoData(settings.environment);
  // The phone reaches the API over the network, so it listens on every interface.
  await runDevServers(
    `server/.venv/bin/python server/manage.py runserver 0.0.0.0:${settings.ports.api}`,
    settings,
  );
});
