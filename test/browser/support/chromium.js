import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => COMMANDS.map((command) => path.join(folder, command)))
    .find(existsSync);

/** The browser at `CHROMIUM_PATH`, else the system's, else the one that Playwright installs. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath(),
  args: ['--use-fake-device-for-media-stream'],
};

/** With `permissions: []` the camera is refused. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'zh-CN',
  permissions: ['camera'],
};
