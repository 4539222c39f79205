import type { ImportFile } from '@milkmark/core/transfer';

export interface FileExchange {
  /** Null if the user cancels. */
  pickFile(): Promise<ImportFile | null>;
  shareCsv(name: string, text: string): Promise<void>;
}
