// The root commands. Each installs and builds what it needs first.
import { dev } from './dev.mjs';
import { build, expoExport, install, node, tool } from './steps.mjs';

const [command, ...args] = process.argv.slice(2);

async function serve(subcommand) {
  await build();
  await node(['--import', 'tsx', 'backend/src/cli/main.ts', subcommand, ...args]);
}

const commands = {
  build,
  dev,
  start: () => serve('start'),
  demo: () => serve('demo'),
  async test() {
    await node([tool('vitest/vitest.mjs'), 'run']);
    await node([tool('jest/bin/jest.js')], { cwd: 'mobile' });
  },
  async e2e() {
    await build();
    // The tests start the backend in their own process, which tsx loads as `npm start` does.
    await node([tool('@playwright/test/cli.js'), 'test', ...args], { env: { NODE_OPTIONS: '--import tsx' } });
  },
  // Hermes's compiler is not published for Linux on Arm.
  'export-phones': () =>
    expoExport(
      '--platform',
      'ios',
      '--platform',
      'android',
      '--output-dir',
      '.expo/phones',
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ),
};

install();
await commands[command]();
