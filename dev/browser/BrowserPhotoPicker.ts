import { FakePhotoPicker } from '../fakes/FakePhotoPicker';
import { chooseLocalFiles } from './chooseLocalFiles';

/** Picks real image files. */
export class BrowserPhotoPicker extends FakePhotoPicker {
  override async pickPhotos(selectionLimit: number) {
    if (this.photosToPick !== 'denied') {
      const files = await chooseLocalFiles({ accept: 'image/*', multiple: selectionLimit > 1 });
      this.photosToPick = files.map(file => file.bytes);
    }
    return super.pickPhotos(selectionLimit);
  }
}
