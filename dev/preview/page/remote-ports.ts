import { createBirpc } from 'birpc';
import { createEventEmitter } from '@/lib/event-emitter';
import { ENDPOINTS, RPC_OPTIONS, type PageFunctions, type ServerFunctions } from '../protocol';

/**
 * Returns a plain object for each port that the server hosts.
 * After `onDisconnect`, calls never settle, as in a process that the system has ended.
 */
export async function connectRemotePorts<RemotePorts>(
  onDisconnect: () => void,
): Promise<RemotePorts> {
  const socket = new WebSocket(`ws://${location.host}${ENDPOINTS.ports}`);
  socket.addEventListener('close', onDisconnect);
  const portEvents = createEventEmitter<{ portName: string; event: unknown }>();
  const server = createBirpc<ServerFunctions, PageFunctions>(
    { emitPortEvent: (portName, event) => portEvents.emitEvent({ portName, event }) },
    {
      ...RPC_OPTIONS,
      post(message: string) {
        if (socket.readyState === WebSocket.OPEN) socket.send(message);
      },
      on: (receiveMessage) =>
        socket.addEventListener('message', ({ data }) => receiveMessage(data)),
    },
  );

  function createMethod(portName: string, methodName: string) {
    if (methodName !== 'subscribe') {
      return (...parameters: unknown[]) => server.callPort(portName, methodName, parameters);
    }
    return (listener: (event: unknown) => void) =>
      portEvents.subscribe((portEvent) => {
        if (portEvent.portName === portName) listener(portEvent.event);
      });
  }

  await new Promise((resolve) => socket.addEventListener('open', resolve));
  const ports = Object.entries(await server.describePorts()).map(
    ([portName, { methodNames, properties }]) => {
      const methods = methodNames.map((name) => [name, createMethod(portName, name)]);
      return [portName, { ...properties, ...Object.fromEntries(methods) }];
    },
  );
  return Object.fromEntries(ports) as RemotePorts;
}
