import { appFolder } from '../../platform/appFolder';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/data/files' }));

// The library's own way of making a URI, over a file that holds nothing but that URI.
jest.mock('expo-file-system', () => {
  const { PathUtilities } = require('../../node_modules/expo-file-system/src/pathUtilities');
  return {
    Paths: { document: 'file:///data/files/' },
    File: function (...parts: string[]) {
      return { bytes: async () => Buffer.from(PathUtilities.join(...parts)) };
    },
  };
});

/** What java.net.URI takes as a file's address. */
const JAVA_URI = /^file:\/\/(?:[\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})+$/;

test.each(['Song [Live].mid', 'A|B^{2}.kar', 'Gigs/100% #1 è?.mid', 'My%20Song.mid'])(
  'Android can open %s',
  async path => {
    const uri = String(await appFolder.read(path));
    expect(uri).toMatch(JAVA_URI);
    expect(decodeURIComponent(uri)).toBe(`file:///data/files/${path}`);
  },
);
