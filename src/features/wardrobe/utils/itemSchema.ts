import { z } from 'zod/v3';
import { createTextSchema } from '../../../utils/fieldSchemas';
import { FORMALITIES, ITEM_COLORS, ITEM_TYPES, SEASON_TAGS, type ItemAttributes } from '../types';
import { getDefaultItemName } from './itemLabels';

export const MIN_WARMTH = 1;
export const MAX_WARMTH = 5;

const MAX_NAME_LENGTH = 20;
const MAX_NOTES_LENGTH = 200;

export const NEW_ITEM_ATTRIBUTES: ItemAttributes = {
  name: '',
  type: 'top',
  seasons: ['all-season'],
  color: 'black',
  warmth: 3,
  formality: 'casual',
  notes: '',
};

export const itemSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH),
    type: z.enum(ITEM_TYPES),
    seasons: z.array(z.enum(SEASON_TAGS)).min(1),
    color: z.enum(ITEM_COLORS),
    warmth: z.number().int().min(MIN_WARMTH).max(MAX_WARMTH),
    formality: z.enum(FORMALITIES),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  })
  .transform(values => ({
    ...values,
    name: values.name || getDefaultItemName(values.color, values.type),
  }));
