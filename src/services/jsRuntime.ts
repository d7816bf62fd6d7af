export interface JsRuntime {
  /** True when the device timezone differs from the one in which `Date` computes local time. */
  isTimeZoneStale: () => boolean;
  /** Starts the app again in a new runtime. State that is not in the database is lost. */
  reloadApp: () => Promise<void>;
}
