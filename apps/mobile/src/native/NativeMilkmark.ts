import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  readQueue(): Promise<{ name: string; text: string }[]>;
  removeFromQueue(names: string[]): Promise<void>;
  readSnapshot(): Promise<string | null>;
  publishSnapshot(text: string): Promise<void>;
  finishMerge(succeeded: boolean): void;
  /** The link that opened the app, once. */
  takeLink(): Promise<string | null>;
  includeInBackups(databaseName: string): Promise<void>;
  /** Returns a value so that it runs at once, on the JavaScript thread. */
  resetTimeZone(): boolean;
  /** "merge", "link" or "region". */
  readonly onHint: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMilkmark');
