export interface QueueFile {
  name: string;
  text: string;
}

/** The App Group folder that the app shares with its widgets and the watch's relay. */
export interface CompanionChannel {
  readQueue(): Promise<QueueFile[]>;
  removeFromQueue(names: string[]): Promise<void>;
  /** Null if none was ever published. Rejects if it exists but can't be read. */
  readSnapshot(): Promise<string | null>;
  /** Stores the snapshot, reloads the widgets and tells the watch. */
  publishSnapshot(text: string): Promise<void>;
  /** A hint to merge: the queue grew, or a background refresh began. Early hints are dropped. */
  onMergeRequest(listener: () => void): void;
  /** Ends the background refresh, if one is waiting for the merge. */
  finishMerge(succeeded: boolean): void;
}
