// Relays the audio socket to the AudioWorklet, so that a long render on the main thread causes no dropout.
import { ENDPOINTS } from '../protocol';
import { decodeAudioChunk, type StreamFormat } from './audio-chunk';

/** Sent to the main thread at each format change. `samplePort` then carries the samples. */
export interface StreamStart {
  format: StreamFormat;
  samplePort: MessagePort;
}

let stream: { formatKey: string; port: MessagePort } | null = null;

function getStreamPort(format: StreamFormat): MessagePort {
  const formatKey = JSON.stringify(format);
  if (stream?.formatKey !== formatKey) {
    const { port1, port2 } = new MessageChannel();
    const streamStart: StreamStart = { format, samplePort: port2 };
    postMessage(streamStart, { transfer: [port2] });
    stream = { formatKey, port: port1 };
  }
  return stream.port;
}

const socket = new WebSocket(`ws://${location.host}${ENDPOINTS.audio}`);
socket.binaryType = 'arraybuffer';
socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => {
  const { format, samples } = decodeAudioChunk(data);
  const port = getStreamPort(format);
  // A browser is not a DoP DAC: it would play the stream as noise.
  if (!format.isDop) port.postMessage(samples, [data]);
};
