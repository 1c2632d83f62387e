import { FakeFileSharing } from '../fakes/FakeFileSharing';
import { chooseLocalFiles } from './chooseLocalFiles';

/** Shares by downloading, and picks a real file. */
export class BrowserFileSharing extends FakeFileSharing {
  override async shareFile(path: string, mimeType: string) {
    const result = await super.shareFile(path, mimeType);
    if (result === 'shared' && this.lastSharedFile) {
      const { name, bytes } = this.lastSharedFile;
      const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    }
    return result;
  }

  override async pickFile() {
    const [file] = await chooseLocalFiles();
    this.fileToPick = file ?? null;
    return super.pickFile();
  }
}
