import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { chromium } from 'playwright-core';
import which from 'which';

const FIRST_BUNDLE_MS = 300_000;

function findChromium() {
  const names = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const paths = names.map((name) => name && which.sync(name, { nothrow: true }));
  const path = paths.find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

async function freePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

function printedAddress(server) {
  return new Promise((resolve, reject) => {
    let output = '';
    function read(text) {
      output += text;
      const address = output.match(/http:\/\/localhost:\d+/);
      if (address) resolve(address[0]);
    }
    server.stdout.on('data', read);
    server.stderr.on('data', read);
    server.on('exit', () => reject(new Error(`npm run dev ended:\n${output}`)));
  });
}

/** Runs `npm run dev` on a free port, and a Chromium to look at it. */
export async function startPreview() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const server = spawn('npm', ['run', 'dev', '--', '--port', await freePort()], {
    detached: true,
    // Jest's variables would make Expo build for a test run.
    env: { ...process.env, NODE_ENV: 'development', JEST_WORKER_ID: undefined },
  });
  const address = await printedAddress(server);

  return {
    /** A new phone, in a window with the given Playwright options. */
    async open(options) {
      const page = await browser.newPage(options);
      await page.clock.install({ time: new Date(2027, 0, 5, 10, 42) });
      await page.goto(address, { timeout: FIRST_BUNDLE_MS });
      return page;
    },
    async stop() {
      await browser.close();
      process.kill(-server.pid);
      await once(server, 'exit');
    },
  };
}

export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export async function hold(page, name) {
  await page.getByRole('button', { name, exact: true }).hover();
  await page.mouse.down();
  await page.clock.runFor(2100);
  await page.mouse.up();
}

export async function enterPassword(page, digits, submitLabel) {
  for (const key of [...digits, submitLabel]) await press(page, key);
}
