import { run, whenStale } from './steps.js';

const APP_SOURCES = [
  'App.js',
  'index.js',
  'app.json',
  'metro.config.js',
  'assets',
  'public',
  'src',
];

const TARGETS = {
  server: () =>
    whenStale({ inputs: ['backend/.swcrc', 'backend/src'], output: 'backend/dist' }, () =>
      run(
        'npx swc src --out-dir dist --strip-leading-paths --copy-files --delete-dir-on-start -q',
        {
          cwd: 'backend',
        },
      ),
    ),

  web: () =>
    whenStale(
      {
        inputs: ['package-lock.json', 'rules/src', ...APP_SOURCES.map((name) => `mobile/${name}`)],
        output: 'mobile/dist',
      },
      async () => {
        const { buildWebApp } = await import('./web-app.js');
        await buildWebApp();
      },
    ),
};

const asked = process.argv.slice(2);
for (const target of asked.length > 0 ? asked : Object.keys(TARGETS)) await TARGETS[target]();
