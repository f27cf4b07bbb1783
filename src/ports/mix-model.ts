export interface MixModelInput {
  /** The task and the library summary. */
  instructions: string;
  /** The user's words. */
  prompt: string;
}

/** Names copied from the summary, best fit first. The caller validates them. */
export interface MixModelOutput {
  genres: string[];
  artists: string[];
}

/** The on-device language model. */
export interface MixModel {
  isModelAvailable(): Promise<boolean>;
  generateSelection(input: MixModelInput): Promise<MixModelOutput>;
}
