import type { ExternalFile } from '../fakes/FakeFileSharing';

/** Opens the browser's file chooser. The list is empty if the user cancels. */
export async function chooseLocalFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<ExternalFile[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    options,
  );
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [], async file => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
