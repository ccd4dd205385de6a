/** Describes a JSON value that belongs to the member on this device and is never synced. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
}

export function defineLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  return { key, defaultValue };
}

/** Server time minus device time. */
export const clockOffsetMsValue = defineLocalValue('clockOffsetMs', 0);
