import type {
  LocationFix,
  LocationListener,
  LocationSource,
} from '../../src/services/LocationSource';
import type { FakeClock } from './FakeClock';
import { FakePermission } from './FakePermission';

const METRES_PER_LATITUDE_DEGREE = 111_195;

export class FakeLocationSource extends FakePermission implements LocationSource {
  listener: LocationListener | null = null;
  private position = { lat: 48.4, lon: 9.95 };

  constructor(private readonly clock: FakeClock) {
    super();
  }

  start(listener: LocationListener) {
    this.listener = listener;
  }

  stop() {
    this.listener = null;
  }

  emitFix(fix: LocationFix): void {
    if (this.permissionStatus === 'granted') this.listener?.onFix(fix);
    else this.listener?.onError('denied');
  }

  /** Moves the device by `distanceM` and emits a fix there with the current time. */
  moveNorth(distanceM: number, overrides: Partial<LocationFix> = {}): void {
    this.position.lat += distanceM / METRES_PER_LATITUDE_DEGREE;
    const t = this.clock.getCurrentTime().getTime();
    this.emitFix({ ...this.position, t, accuracyM: 5, speedMps: null, ...overrides });
  }

  /** Emits a recorded track at once, from the current time, and moves the clock along with it. */
  replayTrack(fixes: readonly LocationFix[]): void {
    fixes.forEach((fix, index) => {
      this.clock.offsetMs += fix.t - (fixes[index - 1] ?? fix).t;
      this.position = { lat: fix.lat, lon: fix.lon };
      this.emitFix({ ...fix, t: this.clock.getCurrentTime().getTime() });
    });
  }
}
