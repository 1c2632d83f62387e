import { queryRequiredRow } from '../../../../database/queries';
import {
  recordReading,
  deleteReading,
  saveReading,
} from '../../../../features/readings/service/readingOperations';
import type { Reading } from '../../../../features/readings/types';
import type { OperationKinds } from '../types';
import { pickOptionalElement } from './randomInputs';

export const READING_OPERATIONS: OperationKinds = {
  recordReading: {
    weight: 10,
    createOperation({ model, operationIndex, random, services }) {
      const reading = { note: String(operationIndex), tempC: random.getInteger(355, 380) / 10 };
      return {
        runInApp: () => recordReading(services, { ...reading, feeling: null, selectedTime: null }),
        updateModel: () => model.data.readings.push(reading),
      };
    },
  },

  deleteReading: {
    weight: 8,
    async createOperation(simulation) {
      const { model, random, services } = simulation;
      const { readings } = model.data;
      const reading = pickOptionalElement(random, readings);
      if (!reading) return null;
      const row = await queryRequiredRow<Reading>(
        services.database,
        'SELECT * FROM readings WHERE note = ?',
        [reading.note],
      );
      return {
        async runInApp() {
          await deleteReading(services, row);
          simulation.undoOperation = {
            runInApp: () => saveReading(services, row),
            updateModel: () => readings.push(reading),
          };
        },
        updateModel: () => readings.splice(readings.indexOf(reading), 1),
      };
    },
  },
};
