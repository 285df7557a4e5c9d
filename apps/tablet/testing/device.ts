import { Disk } from "@sales-crm/offline/testing";

/** A tablet's native side. It outlives a restart of the app, and is wiped between tests. */
class Device {
  /** Real SQLite databases, by file name. */
  readonly disks = new Map<string, Disk>();
  readonly keychain = new Map<string, string>();
  /** While set, every use of the secure store throws. */
  keychainBroken = false;
  readonly networkListeners = new Set<(state: { isConnected: boolean }) => void>();

  readonly sqlite = {
    openDatabaseAsync: async (name: string) => {
      if (!this.disks.has(name)) this.disks.set(name, new Disk());
      const disk = this.disks.get(name)!;
      const connection = disk.connect();
      return {
        execAsync: connection.exec,
        getAllAsync: (sql: string) => connection.query(sql, []),
        closeAsync: connection.close,
        prepareAsync: async (sql: string) => ({
          finalizeAsync: async () => {},
          executeAsync: async (params: (string | number | null)[]) => {
            const rows = await connection.query(sql, params);
            return { changes: disk.lastChanges, getAllAsync: async () => rows };
          },
        }),
      };
    },
  };

  readonly secureStore = {
    getItemAsync: async (key: string) => this.openKeychain().get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void this.openKeychain().set(key, value),
    deleteItemAsync: async (key: string) => void this.openKeychain().delete(key),
  };

  readonly network = {
    addNetworkStateListener: (listener: (state: { isConnected: boolean }) => void) => {
      this.networkListeners.add(listener);
      return { remove: () => this.networkListeners.delete(listener) };
    },
  };

  wipe(): void {
    this.disks.forEach((disk) => disk.destroy());
    this.disks.clear();
    this.keychain.clear();
    this.keychainBroken = false;
  }

  private openKeychain(): Map<string, string> {
    if (this.keychainBroken) throw new Error("Could not decrypt the value for key 'session'");
    return this.keychain;
  }
}

export const device = new Device();
