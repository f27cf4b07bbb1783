import type { Clipboard } from '@/ports/clipboard';

export interface SimulatedClipboard extends Clipboard {
  writeText(text: string): void;
}

export function createSimulatedClipboard(): SimulatedClipboard {
  let content = '';
  return {
    readText: async () => content,
    writeText(text) {
      content = text;
    },
  };
}
