const { fork } = require('node:child_process');

module.exports = async () => {
  const backend = fork(require.resolve('./backendProcess.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.backendProcess = backend;
  const addresses = await new Promise((resolve, reject) => {
    backend.once('message', resolve);
    backend.once('exit', (code) => reject(new Error(`The backend stopped with code ${code}.`)));
  });
  Object.assign(process.env, addresses);
};
