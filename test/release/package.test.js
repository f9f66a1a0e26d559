import { execFile, spawn } from 'node:child_process';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { packagePath } from '#backend/shared/config/package.js';

import { furnishOffice } from '../support/furnished-office.js';
import { follow, untilServing } from '../support/index.js';

const ROOT = packagePath('.');
const scratch = await mkdtemp(path.join(tmpdir(), 'lanetend-release-'));
afterAll(() => rm(scratch, { recursive: true }));

/** A user's shell: npm's own settings, and nothing that leads back to this checkout. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) =>
      /^(HOME|NODE_EXTRA_CA_CERTS|\w+_proxy|npm_config_(registry|cache|userconfig))$/i.test(name),
    ),
  ),
  PATH: process.env.PATH.split(path.delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(path.delimiter),
  PORT: '0',
};

async function run(cwd, program, ...args) {
  const { stdout } = await promisify(execFile)(program, args, { cwd, env });
  return stdout.trim();
}

const packTarball = async () =>
  path.join(scratch, await run(ROOT, 'npm', 'pack', '--silent', `--pack-destination=${scratch}`));

/** A repository of the files as they are now, committed or not. */
async function makeRepository() {
  const repository = path.join(scratch, 'lanetend.git');
  const git = (...args) => run(ROOT, 'git', `--git-dir=${repository}`, '--work-tree=.', ...args);
  await run(scratch, 'git', 'init', '--bare', repository);
  await git('add', '--all');
  await git('-c', 'user.name=Test', '-c', 'user.email=test@example.com', 'commit', '-qm', 'All');
  return `git+file://${repository}`;
}

async function serveIn(cwd) {
  // npx stands between us and the server, so they get a process group to be stopped by.
  const npx = follow(spawn('npx', ['--no', 'lanetend', 'serve'], { cwd, env, detached: true }));
  const server = await untilServing(npx);
  onTestFinished(() => {
    process.kill(-server.pid);
    return npx.ended;
  });
  return server;
}

async function expectServed(url, type) {
  const response = await fetch(url);
  expect([url, response.status]).toEqual([url, 200]);
  expect(response.headers.get('Content-Type'), url).toContain(type);
  return response.text();
}

async function expectWholeApp(url) {
  const [, script] = /<script src="([^"]+)"/.exec(await expectServed(`${url}/setup`, 'html'));
  const bundle = await expectServed(url + script, 'javascript');
  const assets = [...bundle.matchAll(/"(\/assets\/[^"]+\.(ttf|png))"/g)];
  expect(assets.map(([, , type]) => type)).toContain('ttf');
  for (const [, asset, type] of assets) await expectServed(url + asset, type);

  await expectServed(`${url}/service-worker.js`, 'javascript');
  await expectServed(`${url}/viewer/viewer.js`, 'javascript');
  await expectServed(`${url}/viewer/pdfjs/legacy/build/pdf.mjs`, 'javascript');
  await expectServed(`${url}/docs-json`, 'json');
}

test.each([
  ['the tarball', packTarball],
  ['a git URL', makeRepository],
])('installed from %s, it serves API and app and holds no test code', async (source, make) => {
  const folder = path.join(scratch, source);
  await mkdir(folder);
  await run(folder, 'npm', 'install', '--prefix=.', '--no-audit', '--prefer-offline', await make());

  const files = await readdir(path.join(folder, 'node_modules/lanetend'), { recursive: true });
  const ownFiles = files.filter((file) => !file.startsWith('node_modules'));
  expect(ownFiles.filter((file) => /\b(dev|test|spec|standin|demo)\b/.test(file))).toEqual([]);

  const server = await serveIn(folder);
  await expectWholeApp(server.url);
  const { admin, readAll } = await furnishOffice(server);
  await readAll(admin);
  expect(await admin.get('/orders/export')).toBeInstanceOf(Buffer);
  expect(await run(folder, 'npx', '--no', 'lanetend', 'backup', 'all.tar')).toContain('Saved');
});
