const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.labServer.disconnect();
  await once(globalThis.labServer, 'exit');
};
