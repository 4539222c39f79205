import type { Appearance } from '@milkmark/core';
import type { CompanionChannel } from './CompanionChannel';
import type { DatePicker } from './DatePicker';
import type { FileExchange } from './FileExchange';
import type { KeyValueStorage } from './KeyValueStorage';
import type { ModalLayer } from './ModalLayer';
import type { RegionService } from './RegionService';
import type { SubscriptionService } from './SubscriptionService';

/** What the stores need. They run without a screen during a background refresh. */
export interface DataServices {
  now: () => number;
  storage: KeyValueStorage;
  region: RegionService;
  companions: CompanionChannel;
  files: FileExchange;
  /** Without one, logging is always allowed and the trial is never mentioned. */
  subscription?: SubscriptionService;
}

export interface Services extends DataServices {
  DatePicker: DatePicker;
  ModalLayer: ModalLayer;
  playLogHaptic: () => void;
  /** Makes the system's own views, such as the keyboard, follow the app's appearance. */
  applyAppearance: (appearance: Appearance) => void;
  /** The system's text size, where 1 is the default. */
  useTextScale: () => number;
  /** Also hears a link that came before it listened. Returns the way to stop listening. */
  onLink: (listener: (url: string) => void) => () => void;
}
