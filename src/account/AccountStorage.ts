import AsyncStorage from '@react-native-async-storage/async-storage';

/** Keys with this prefix hold what the user wrote but has not sent. */
export const UNSENT_KEY_PREFIX = 'unsent/';

/** One account's part of AsyncStorage, loaded once so that reads are synchronous. */
export class AccountStorage {
  private readonly namespace: string;
  private readonly values: Map<string, string>;
  private isClosed = false;

  private constructor(namespace: string, values: Map<string, string>) {
    this.namespace = namespace;
    this.values = values;
  }

  static async load(accountId: string): Promise<AccountStorage> {
    const namespace = `accounts/${accountId}/`;
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(namespace));
    const values = new Map<string, string>();
    for (const [key, value] of await AsyncStorage.multiGet(keys)) {
      if (value !== null) values.set(key.slice(namespace.length), value);
    }
    return new AccountStorage(namespace, values);
  }

  getItem(key: string): string | null {
    return this.values.get(key) ?? null;
  }

  getEntries(keyPrefix: string): [key: string, value: string][] {
    return [...this.values].filter(([key]) => key.startsWith(keyPrefix));
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isClosed) return;
    this.values.set(key, value);
    await AsyncStorage.setItem(this.namespace + key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
    await AsyncStorage.removeItem(this.namespace + key);
  }

  /** Erases the stored values and ignores later writes, such as those of requests in flight. */
  async erase({ keepsUnsent }: { keepsUnsent: boolean }): Promise<void> {
    this.isClosed = true;
    const keys = [...this.values.keys()].filter(
      (key) => !(keepsUnsent && key.startsWith(UNSENT_KEY_PREFIX)),
    );
    await Promise.all(keys.map((key) => this.removeItem(key)));
  }
}
