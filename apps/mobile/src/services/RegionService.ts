export interface Region {
  /** The user's languages as BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  /** The region whose date order applies, such as "GB". */
  country: string | undefined;
  decimalSeparator: string;
  uses24HourClock: boolean;
  timeZone: string;
}

export interface RegionService {
  /** After this call, local Date methods follow the zone that it returns. */
  read(): Region;
  /** Fires when the zone, the region or the wall clock is changed. */
  onChange(listener: () => void): void;
}
