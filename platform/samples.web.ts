/// <reference lib="dom" />
/// <reference types="vite/client" />

const URLS = import.meta.glob<string>('../assets/samples/*.mid', {
  eager: true,
  query: '?url',
  import: 'default',
});

export async function readSample(name: string): Promise<Uint8Array> {
  const response = await fetch(URLS[`../assets/samples/${name}`]!);
  if (!response.ok) throw new Error(`The sample song ${name} could not be loaded.`);
  return new Uint8Array(await response.arrayBuffer());
}
