import { Disk } from './Disk';
import { Network } from './Network';

export type Platform = 'ios' | 'android';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
export const SAFE_AREA = { frame: SCREEN, insets: { top: 47, bottom: 34, left: 0, right: 0 } };

export interface UserFile {
  name: string;
  mimeType: string;
  content: Buffer;
}

/** All that outlasts a run of the app. Tests set it up and look into it. */
export class Device {
  readonly disk = new Disk();
  readonly network: Network;
  readonly storage = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  /** What the user chooses in the next picker. With nothing here they cancel. */
  readonly toPick: UserFile[] = [];
  /** Each call to a native module since the app started, named as in `ExpoImage.clearDiskCache`. */
  readonly calls: { name: string; args: unknown[] }[] = [];
  /** Uncaught errors, logged errors and calls with no stand-in. Any of them fails the test. */
  readonly faults = new Set<string>();
  readonly log: string[] = [];
  /** The system's alert or menu, while one is up. */
  dialog?: { choices: string[]; choose: (index: number) => void };
  photoAccess: 'undetermined' | 'denied' = 'undetermined';
  iosVersion = 26;

  constructor(
    readonly platform: Platform,
    serverUrl: string,
  ) {
    this.network = new Network(serverUrl);
  }

  /** The first argument of each call to this method. */
  callsTo(name: string): unknown[] {
    return this.calls.filter((call) => call.name === name).map(({ args }) => args[0]);
  }
}
