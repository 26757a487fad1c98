/// <reference lib="dom" />
import type { AppDriver } from './appDriver';

/**
 * Presses "Pick folder" on the Sources screen and answers with a folder on disk. No script can work
 * Chromium's folder dialog, so the handle comes from dropping that folder on the page.
 */
export async function pickFolder(app: AppDriver, folder: string) {
  await app.page.evaluate(() => {
    const dropped = new Promise(resolve => {
      document.ondragover = event => event.preventDefault();
      document.ondrop = event => {
        event.preventDefault();
        const item: unknown = event.dataTransfer!.items[0];
        resolve((item as { getAsFileSystemHandle(): unknown }).getAsFileSystemHandle());
      };
    });
    // Written without a name, as tsx would wrap a named function in a helper that the page lacks.
    Reflect.set(window, 'showDirectoryPicker', () => dropped);
  });
  const session = await app.browser.newCDPSession(app.page);
  const data = { items: [], files: [folder], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, x: 100, y: 20, data });
  }
  await session.detach();
  await app.button('Pick folder').click();
}
