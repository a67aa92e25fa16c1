module.exports = () => {
  globalThis.backendProcess.kill();
};
