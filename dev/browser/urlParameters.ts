import { z } from 'zod/v3';
import { SCENARIO_NAMES } from '../sampleData/sampleProfiles';

const permissionAnswerSchema = z.enum(['granted', 'denied']).optional();

const urlParametersSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  stepCount: z.coerce.number().int().optional(),
  fontScale: z.coerce.number().min(0.5).max(4).default(1),
  healthPermission: permissionAnswerSchema,
  locationPermission: permissionAnswerSchema,
  motionPermission: permissionAnswerSchema,
  cameraPermission: permissionAnswerSchema,
  notificationPermission: permissionAnswerSchema,
});

export type UrlParameters = z.output<typeof urlParametersSchema>;

/** Removes `scenario` from the address, so that a reload keeps the data. */
export function removeScenarioParameter(): void {
  const url = new URL(window.location.href);
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
}

export function consumeUrlParameters(): UrlParameters {
  const parameters = urlParametersSchema.parse(
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );
  removeScenarioParameter();
  return parameters;
}
