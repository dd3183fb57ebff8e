// A shard is two files: NAME.features holds the float32 features of its lines back to back, and
// NAME.json their labels. The features stay on disk because they take several gigabytes.
import {
  appendFileSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  readSync,
  writeFileSync,
} from "node:fs";
import { basename, dirname, join } from "node:path";
import { PROJECTION_LAYER } from "../models/glyph-head";

/** The number of features of one time step. */
export const FEATURE_COUNT = PROJECTION_LAYER.inputChannelCount * PROJECTION_LAYER.kernelHeight;

/** `features` has the shape [T, FEATURE_COUNT], and `labels` the shape [T]. */
export type Example = { features: Float32Array; labels: number[] };

export type StoredExample = { labels: number[]; readFeatures(): Float32Array };

export async function writeShard(
  shardPath: string,
  examples: AsyncIterable<Example>,
): Promise<void> {
  mkdirSync(dirname(shardPath), { recursive: true });
  writeFileSync(`${shardPath}.features`, "");
  const shardLabels: number[][] = [];
  for await (const { features, labels } of examples) {
    const bytes = new Uint8Array(features.buffer, features.byteOffset, features.byteLength);
    appendFileSync(`${shardPath}.features`, bytes);
    shardLabels.push(labels);
  }
  writeFileSync(`${shardPath}.json`, JSON.stringify(shardLabels));
}

export function readShards(directory: string): StoredExample[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"))
    .sort()
    .flatMap((fileName) => readShard(join(directory, basename(fileName, ".json"))));
}

function readShard(shardPath: string): StoredExample[] {
  const shardLabels: number[][] = JSON.parse(readFileSync(`${shardPath}.json`, "utf8"));
  const fileDescriptor = openSync(`${shardPath}.features`, "r");
  let nextPosition = 0;
  return shardLabels.map((labels) => {
    const stepCount = labels.length;
    const position = nextPosition;
    nextPosition += stepCount * FEATURE_COUNT * Float32Array.BYTES_PER_ELEMENT;

    function readFeatures(): Float32Array {
      const features = new Float32Array(stepCount * FEATURE_COUNT);
      readSync(fileDescriptor, features, 0, features.byteLength, position);
      return features;
    }

    return { labels, readFeatures };
  });
}
