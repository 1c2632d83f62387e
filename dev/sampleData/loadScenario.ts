import type { FakeServices } from '../fakes/createFakeServices';
import { completeFirstLaunch } from './completeFirstLaunch';
import { SAMPLE_PROFILES, type SampleProfile, type ScenarioName } from './sampleProfiles';
import { seedLedger } from './seedLedger';
import { seedReadings } from './seedReadings';
import { seedSteps } from './seedSteps';
import { seedWardrobe } from './seedWardrobe';
import { seedWorkouts } from './seedWorkouts';

/** Steps come last, because their points depend on the workouts. */
const SEEDERS: ((services: FakeServices, profile: SampleProfile) => Promise<void>)[] = [
  seedLedger,
  seedWardrobe,
  seedReadings,
  seedWorkouts,
  seedSteps,
];

/** Fills the empty storage of `services`. */
export async function loadScenario(
  services: FakeServices,
  scenarioName: ScenarioName,
): Promise<void> {
  if (scenarioName === 'first-launch') return;
  await completeFirstLaunch(services);
  if (scenarioName === 'empty') return;
  for (const seedFeature of SEEDERS) await seedFeature(services, SAMPLE_PROFILES[scenarioName]);
}
