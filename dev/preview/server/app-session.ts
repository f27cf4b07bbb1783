import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { EventSource } from '@/ports/subscription';
import { createOtherDevice } from '../../stand-ins/cloud/other-device';
import { createNodePorts, type NodePorts } from '../../stand-ins/create-node-ports';
import type { AudioChunk } from '../audio/audio-chunk';
import {
  getFileUrl,
  type PageFunctions,
  type PortDescription,
  type ServerFunctions,
} from '../protocol';
import { getUploadDirectory } from './data-files';
import { checkCallPaths } from './path-guard';

type AudioOutput = ReturnType<typeof createNodePorts>['audioOutput'];

/** What the page reaches over the socket. */
export type RemotePorts = NodePorts & {
  audioOutput: Pick<AudioOutput, 'suspend' | 'changeRoute'>;
  otherDevice: ReturnType<typeof createOtherDevice>;
};

/** The server's half of one app process: its engine, database connection and files. */
export interface AppSession extends ServerFunctions {
  /** Waits for running calls, then closes the ports, which rolls back an open transaction. */
  closeSession(): Promise<void>;
}

interface SessionOptions extends PageFunctions {
  dataDirectory: string;
  sendAudioChunk(chunk: AudioChunk): void;
}

function describePort(port: object): PortDescription {
  const members = Object.entries(port);
  const isMethod = ([, value]: [string, unknown]) => typeof value === 'function';
  return {
    methodNames: members.filter(isMethod).map(([name]) => name),
    properties: Object.fromEntries(members.filter((member) => !isMethod(member))),
  };
}

export function openAppSession({
  dataDirectory,
  emitPortEvent,
  sendAudioChunk,
}: SessionOptions): AppSession {
  const { ports, audioOutput, dispose } = createNodePorts(dataDirectory, {
    dataDirectoryUri: getFileUrl(path.join(dataDirectory, 'data')),
  });
  // Stereo, like the phones' outputs. Web Audio would drop channels where the engine downmixes.
  const changeRoute: AudioOutput['changeRoute'] = (device) =>
    audioOutput.changeRoute({ ...device, channelCount: 2 });
  changeRoute();
  const remotePorts: RemotePorts = {
    ...ports,
    audioOutput: { suspend: audioOutput.suspend, changeRoute },
    otherDevice: createOtherDevice(ports.cloudDrive),
  };
  const portsByName = new Map<string, object>(Object.entries(remotePorts));
  const runningCalls = new Set<Promise<unknown>>();
  const stopClock = audioOutput.startClock(sendAudioChunk);
  const unsubscribeFunctions = [...portsByName].map(([portName, port]) =>
    (port as Partial<EventSource<unknown>>).subscribe?.((event) => emitPortEvent(portName, event)),
  );

  async function invokeMethod(portName: string, methodName: string, parameters: unknown[]) {
    const port = portsByName.get(portName) ?? {};
    if (!Object.hasOwn(port, methodName)) {
      throw new Error(`Unknown portName=${portName} methodName=${methodName}`);
    }
    checkCallPaths(dataDirectory, portName, parameters);
    return Reflect.apply(Reflect.get(port, methodName), port, parameters);
  }

  return {
    describePorts: async () =>
      Object.fromEntries([...portsByName].map(([name, port]) => [name, describePort(port)])),
    callPort(portName, methodName, parameters) {
      const call = invokeMethod(portName, methodName, parameters);
      runningCalls.add(call);
      return call.finally(() => runningCalls.delete(call));
    },
    async closeSession() {
      stopClock();
      for (const unsubscribe of unsubscribeFunctions) unsubscribe?.();
      // A stalled download would never settle.
      await ports.cloudDrive.failDownloads();
      await Promise.allSettled(runningCalls);
      await dispose();
      await rm(getUploadDirectory(dataDirectory), { recursive: true, force: true });
    },
  };
}
