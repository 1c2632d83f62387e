import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
} from '../../../utils/fieldSchemas';
import { MAX_CURRENCY_LENGTH } from './defaultSettings';

const WEIGHT_RULES = {
  minimum: 20,
  maximum: 300,
  maxDecimalCount: 1,
  rangeMessage: 'Enter 20 to 300 kg',
};

export const weightSchema = createNumberSchema(WEIGHT_RULES);
export const optionalWeightSchema = createOptionalNumberSchema(WEIGHT_RULES);

export const strideSchema = createNumberSchema({
  minimum: 30,
  maximum: 200,
  maxDecimalCount: 0,
  rangeMessage: 'Enter 30 to 200 cm',
});

export const currencySchema = createTextSchema(MAX_CURRENCY_LENGTH, 'Enter a symbol');
