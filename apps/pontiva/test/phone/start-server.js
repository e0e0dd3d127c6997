const { fork } = require('node:child_process');

/** The real server runs in a process of its own, since Jest can't load ES modules. */
module.exports = async function startServer() {
  const server = fork(require.resolve('./lab-server.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.labServer = server;
  process.env.LAB_SERVER_URL = await new Promise((resolve, reject) =>
    server.once('message', resolve).once('exit', () => reject(new Error('The server stopped.'))),
  );
};
