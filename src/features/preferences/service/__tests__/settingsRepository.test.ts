import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { GERMAN_REGION } from '../../../../../dev/testing/regions';
import { insertMissingSettings, readSettings, updateSettings } from '../settingsRepository';

describe('insertMissingSettings', () => {
  it('inserts the defaults into an empty table', async () => {
    const { database } = await createTestServices();
    await database.executeStatement('DELETE FROM settings');

    await insertMissingSettings(database, GERMAN_REGION);

    expect(await readSettings(database)).toEqual({
      weightKg: null,
      strideCm: 70,
      theme: 'system',
      currency: '€',
      hemisphere: 'northern',
      advicePromptsEnabled: false,
    });
  });

  it('keeps the stored settings after the region changes', async () => {
    const { database } = await createTestServices();

    await insertMissingSettings(database, GERMAN_REGION);

    expect(await readSettings(database)).toMatchObject({ currency: '$' });
  });
});

describe('updateSettings', () => {
  it.each([
    { weightKg: 62.5, strideCm: 200 },
    { currency: "'; --" },
    { advicePromptsEnabled: true },
  ])('changes only %j', async changes => {
    const { database } = await createTestServices();
    const previousSettings = await readSettings(database);

    await updateSettings(database, changes);

    expect(await readSettings(database)).toEqual({ ...previousSettings, ...changes });
  });

  it.each([{ weightKg: 19.9 }, { strideCm: 201 }, { currency: '' }])(
    'rejects %j',
    async changes => {
      const { database } = await createTestServices();

      await expect(updateSettings(database, changes)).rejects.toThrow('CHECK constraint failed');
    },
  );
});
