import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../../dev/emulators';

/** Opens loopback `ports` that accept connections and answer nothing, until `forwardTraffic` proxies the emulators. */
export async function openSilentPorts() {
  const servers = [];
  const sockets = [];
  const ports = {};
  let isForwarding = false;

  function handleConnection(socket, emulatorPort) {
    sockets.push(socket);
    socket.on('error', () => socket.destroy());
    if (isForwarding) pipeline(socket, connect(emulatorPort, LOOPBACK_HOST), socket, () => socket.destroy());
  }

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
  }

  for (const [name, emulatorPort] of Object.entries(EMULATOR_PORTS)) {
    const server = createServer((socket) => handleConnection(socket, emulatorPort));
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    servers.push(server);
    ports[name] = server.address().port;
  }

  return {
    ports,

    forwardTraffic() {
      isForwarding = true;
      destroySockets();
    },

    closePorts() {
      servers.forEach((server) => server.close());
      destroySockets();
    },
  };
}

/** Returns loopback ports, in the shape of EMULATOR_PORTS, that refuse connections. */
export async function getClosedPorts() {
  const { ports, closePorts } = await openSilentPorts();
  closePorts();
  return ports;
}
