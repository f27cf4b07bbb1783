import { createBirpc } from 'birpc';
import { WebSocket } from 'ws';
import { createTaskQueue } from '@/lib/task-queue';
import { encodeAudioChunk, type AudioChunk } from '../audio/audio-chunk';
import {
  RPC_OPTIONS,
  type DataPreset,
  type PageFunctions,
  type ServerFunctions,
} from '../protocol';
import { openAppSession, type AppSession } from './app-session';
import { writeDataPreset } from './data-presets';

/** Runs one app session at a time, for the page that connected last. */
export interface SessionHost {
  acceptPortsSocket(socket: WebSocket): void;
  acceptAudioSocket(socket: WebSocket): void;
  /** Ends the session and replaces the content of the data directory. */
  resetData(preset: DataPreset): Promise<void>;
  endSession(): Promise<void>;
}

export function createSessionHost(dataDirectory: string): SessionHost {
  const enqueueTask = createTaskQueue();
  let current: { socket: WebSocket; session: AppSession } | null = null;
  let audioSocket: WebSocket | null = null;

  async function closeCurrentSession(): Promise<void> {
    const previous = current;
    current = null;
    previous?.socket.close();
    await previous?.session.closeSession();
  }

  function sendAudioChunk(chunk: AudioChunk): void {
    if (audioSocket?.readyState === WebSocket.OPEN) audioSocket.send(encodeAudioChunk(chunk));
  }

  function connectSession(socket: WebSocket): void {
    const session = openAppSession({
      dataDirectory,
      sendAudioChunk,
      emitPortEvent: (portName, event) => void page.emitPortEvent(portName, event),
    });
    const { describePorts, callPort } = session;
    const page = createBirpc<PageFunctions, ServerFunctions>(
      { describePorts, callPort },
      {
        ...RPC_OPTIONS,
        eventNames: ['emitPortEvent'],
        post: (message: string) => socket.send(message),
        on: (receiveMessage) =>
          socket.on('message', (data) => {
            if (current?.socket === socket) receiveMessage(data.toString());
          }),
      },
    );
    current = { socket, session };
  }

  return {
    acceptPortsSocket(socket) {
      // The page's calls wait in the socket until the previous session has released the database.
      socket.pause();
      enqueueTask(async () => {
        await closeCurrentSession();
        connectSession(socket);
      })
        .catch((error: unknown) => {
          console.error('Opening the ports failed', error);
          socket.close();
        })
        .finally(() => socket.resume());
      socket.on('close', () =>
        enqueueTask(async () => {
          if (current?.socket === socket) await closeCurrentSession();
        }),
      );
    },
    acceptAudioSocket(socket) {
      audioSocket?.close();
      audioSocket = socket;
    },
    resetData: (preset) =>
      enqueueTask(async () => {
        await closeCurrentSession();
        await writeDataPreset(dataDirectory, preset);
      }),
    endSession: () => enqueueTask(closeCurrentSession),
  };
}
