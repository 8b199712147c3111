const { once } = require('node:events');
const { createServer } = require('node:net');
const { LOOPBACK } = require('../../../dev/addresses');
const { device } = require('./device');

/** Starts the app cold, with nothing in memory, as its native entry does. */
async function launch(ports, { connected = true } = {}) {
  jest.resetModules();
  device.connected = connected;
  const nowhere = createServer(socket => socket.destroy()).listen(0, LOOPBACK);
  await once(nowhere, 'listening');
  const { port } = nowhere.address();
  const reached = connected ? ports : { auth: port, firestore: port, functions: port };

  const library = require('@testing-library/react-native/pure');
  const { deleteApp } = require('firebase/app');
  const { localConnections } = require('../../../dev/app/localConnections');
  const { App } = require('../../../src/App');
  const { queryCache } = require('../../../src/common/api/queryCache');
  const { nativeDevice } = require('../../../src/services/native');
  const { keychainPersistence } = require('../../../src/services/native/keychainPersistence');

  require('firebase/firestore').setLogLevel('silent');
  library.configure({ asyncUtilTimeout: 60_000 });
  const services = { ...nativeDevice, ...localConnections(LOOPBACK, reached, keychainPersistence) };
  const screen = library.render(<App services={() => services} />);
  const button = async name => (await screen.findAllByRole('button', { name })).at(-1);

  return {
    ...library,
    screen,
    button,
    press: async name => library.fireEvent.press(await button(name)),
    type: async (label, text) =>
      library.fireEvent.changeText(await screen.findByLabelText(label), text),
    async quit() {
      screen.unmount();
      queryCache.clear();
      await deleteApp(services.firebase.app);
      nowhere.close();
    },
  };
}

module.exports = { launch };
