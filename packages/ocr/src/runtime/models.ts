import type { RunModel } from "./load-model";

export type Models = {
  runDetection: RunModel;
  runRecognition: RunModel;
  /** The text of each recognition class. The CTC blank is the empty string. */
  dictionary: readonly string[];
};
