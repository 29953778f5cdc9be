/** String storage in which each single write is atomic. Any call can reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Also deletes the files of values whose keys were lost, which `removeItem` cannot reach. */
  clear(): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
