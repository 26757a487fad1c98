import { StandInSecrets, StandInShare } from './standInShare';
import { StandInStore } from './standInStore';

function withEvents<Module extends object>(module: Module) {
  const listeners = new Map<string, (event?: object) => void>();
  return Object.assign(module, {
    addListener: (name: string, listener) => listeners.set(name, listener),
    emit: (name: string, event?: object) => listeners.get(name)!(event),
  });
}

/** The native modules of a phone with no display and one sound module. */
export const phone = {
  share: new StandInShare(),
  secrets: new StandInSecrets(),
  store: withEvents(new StandInStore()),
  display: withEvents({
    isConnected: async () => false,
    show: jest.fn(async () => {}),
    hide: jest.fn(async () => {}),
  }),
  midi: withEvents({
    getOutputs: () => [{ id: 'usb 1', name: 'Sound module' }],
    openOutput: async () => true,
    closeOutput() {},
    now: () => 90_000,
    send: jest.fn(() => true),
  }),
};

export const secureStore = {
  getItemAsync: key => phone.secrets.read(key),
  setItemAsync: (key, value) => phone.secrets.write(key, value),
  deleteItemAsync: key => phone.secrets.remove(key),
};

export function resetPhone() {
  jest.clearAllMocks();
  phone.share.reset();
  phone.secrets.kept.clear();
  phone.store.owned = false;
}
