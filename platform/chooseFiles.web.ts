/// <reference lib="dom" />

/** The browser's file picker. Empty if the user cancels. */
export function chooseFiles({ multiple }: { multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}
