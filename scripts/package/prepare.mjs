// Builds what the package ships: both web builds and the bundled server.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { ROOT } from '../setup/steps.mjs';

// npm runs "prepare" after every install in a checkout, where nothing needs building. It also runs it,
// in place of "prepack", when another project installs this one from git.
const project = process.env.npm_config_local_prefix ?? ROOT;
const isForAnotherProject = realpathSync(project) !== realpathSync(ROOT);

// Installing globally from git, npm links its own temporary clone, deletes it, and reports success.
const isGlobalFromGit = process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true';
if (isGlobalFromGit && process.env.npm_config_install_links !== 'true') {
  console.error('To install globally from git, npm needs the flag --install-links. Add it and try again.');
  process.exit(1);
}

if (process.argv[2] === 'pack' || isForAnotherProject) {
  // The flags of the npm that called must not steer the install of the build tools.
  const OUTER_FLAGS = /^npm_config_(global|location|prefix|local_prefix|dry_run|json)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUTER_FLAGS.test(name)));
  // Progress goes to stderr, because scripts read the tarball's name from npm's stdout.
  const run = (...args) => execFileSync(process.execPath, args, { cwd: ROOT, env, stdio: ['ignore', 2, 2] });
  run('scripts/setup/run.mjs', 'build');
  run('scripts/package/bundle.mjs');
}
