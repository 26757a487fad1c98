import { MemoryDisk } from './memoryDisk';
import { MemoryFolder } from './memoryFolder';

const fresh = () => ({
  disk: new MemoryDisk(),
  appFolder: new MemoryFolder(),
  /** By name. The picker gives the one that `pickedFolder` names. */
  folders: {} as Record<string, MemoryFolder>,
  pickedFolder: null as string | null,
  pickedFiles: {} as Record<string, Uint8Array>,
  comeToForeground() {},
});

const mockDevice = fresh();

/** What the library's platform/ files reach in a test. Import this file before the app's own. */
export const device = mockDevice;

export const wipeDevice = () => Object.assign(device, fresh());

jest.mock('../../platform/database', () => ({ connect: () => mockDevice.disk.connect() }));

jest.mock('../../platform/appFolder', () => ({
  get appFolder() {
    return mockDevice.appFolder;
  },
}));

jest.mock('../../platform/hash', () => ({
  hashOf: async bytes => require('node:crypto').createHash('sha256').update(bytes).digest('hex'),
}));

jest.mock('../../platform/samples', () => ({
  readSample: async name =>
    new Uint8Array(require('node:fs').readFileSync(`${__dirname}/../../assets/samples/${name}`)),
}));

jest.mock('../../platform/pickFiles', () => ({
  pickFiles: async () =>
    Object.entries(mockDevice.pickedFiles).map(([name, bytes]) => ({
      name,
      size: bytes.length,
      read: async () => bytes,
    })),
}));

jest.mock('../../platform/pickedFolder', () => ({
  async pickFolder() {
    const name = mockDevice.pickedFolder;
    return name && { kind: 'usb', name, uri: `drive://${name}`, bookmark: name };
  },
  openFolder: bookmark => mockDevice.folders[bookmark],
}));

jest.mock('../../platform/foreground', () => ({
  isInForeground: () => true,
  onForeground(listener) {
    mockDevice.comeToForeground = listener;
    return () => {};
  },
}));
