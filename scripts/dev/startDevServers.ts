import { setTimeout } from 'node:timers/promises';

import getPort, { portNumbers } from 'get-port';

import { PREVIEW_ROOT, REPOSITORY_ROOT, spawnExpo } from './expoCli';

const POLL_INTERVAL_MS = 250;

async function waitUntilListening(url: string): Promise<void> {
  // Unreferenced, so that the process ends when the servers do.
  while (!(await fetch(`${url}/status`).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function startDevServers(): Promise<void> {
  const phonePort = await getPort({ port: portNumbers(8081, 8089) });
  const previewPort = await getPort({ port: portNumbers(8090, 8099) });
  const servers = [
    // This one gets the terminal, for its QR code and keyboard commands.
    spawnExpo(REPOSITORY_ROOT, ['start', '--dev-client', '--port', String(phonePort)]),
    spawnExpo(
      PREVIEW_ROOT,
      ['start', '--localhost', '--port', String(previewPort)],
      ['ignore', 'pipe', 'inherit'],
    ),
  ];

  function stopServers() {
    servers.forEach((server) => server.kill());
  }

  process.on('SIGINT', stopServers);
  process.on('SIGTERM', stopServers);
  for (const server of servers) {
    server.stdout?.pipe(process.stdout);
    server.on('exit', (exitCode) => {
      if (exitCode) process.exitCode = exitCode;
      stopServers();
    });
  }

  const phoneUrl = `http://localhost:${phonePort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  await Promise.all([phoneUrl, previewUrl].map(waitUntilListening));
  console.log(`
  Browser preview:          ${previewUrl}
  Phone development build:  ${phoneUrl}

  Press Ctrl-C to stop both servers.
`);
}

void startDevServers();
