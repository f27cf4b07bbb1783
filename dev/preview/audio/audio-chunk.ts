export interface StreamFormat {
  sampleRate: number;
  channelCount: number;
  isDop: boolean;
}

export interface AudioChunk {
  format: StreamFormat;
  /** Interleaved. */
  samples: Float32Array;
}

const HEADER_LENGTH = 3;

/** Encodes `chunk` as one binary message: the three format fields, then the samples. */
export function encodeAudioChunk({ format, samples }: AudioChunk): Float32Array {
  const message = new Float32Array(HEADER_LENGTH + samples.length);
  message.set([format.sampleRate, format.channelCount, Number(format.isDop)]);
  message.set(samples, HEADER_LENGTH);
  return message;
}

export function decodeAudioChunk(buffer: ArrayBuffer): AudioChunk {
  const message = new Float32Array(buffer);
  const [sampleRate = 0, channelCount = 0, dopFlag] = message;
  return {
    format: { sampleRate, channelCount, isDop: dopFlag === 1 },
    samples: message.subarray(HEADER_LENGTH),
  };
}
