import { File } from 'expo-file-system';

/** expo-file-system leaves `[`, `]` and `|` unescaped in a name, and Android refuses such a URI. */
export const localFile = (path: string) =>
  new File(`file://${path.split('/').map(encodeURIComponent).join('/')}`);
