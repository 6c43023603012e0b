import { z } from 'zod';

import { sumDecimals } from '../../domain/decimal';
import {
  GRADES,
  MAX_LINE_COUNT,
  MAX_LINE_WEIGHT_KG,
  MAX_TOTAL_WEIGHT_KG,
  MAX_VOID_REASON_LENGTH,
  MIN_LINE_WEIGHT_KG,
  WASTE_TYPES,
} from '../../domain/limits';
import { MAX_BATCH_SIZE } from '../../services/api/collections';
import { HttpError } from './errors';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

export const recyclerIdSchema = z.string().regex(/^[A-Z2-7]{12}$/);

const lineSchema = z.object({
  wasteType: z.enum(WASTE_TYPES),
  weightKg: z
    .number()
    .min(MIN_LINE_WEIGHT_KG)
    .max(MAX_LINE_WEIGHT_KG)
    .refine((weightKg) => Number(weightKg.toFixed(2)) === weightKg),
  grade: z.enum(GRADES),
});

export const collectionSchema = z
  .object({
    id: z.guid(),
    recyclerId: recyclerIdSchema,
    capturedAt: timeSchema,
    lines: z
      .array(lineSchema)
      .min(1)
      .max(MAX_LINE_COUNT)
      .refine((lines) => sumWeights(lines) <= MAX_TOTAL_WEIGHT_KG),
    lat: z.number().min(-90).max(90).nullable().default(null),
    lng: z.number().min(-180).max(180).nullable().default(null),
    accuracyM: z.number().min(0).nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null));

export const batchSchema = z.object({
  collections: z.array(z.unknown()).min(1).max(MAX_BATCH_SIZE),
});

export const voidSchema = z.object({
  reason: z.string().trim().min(1).max(MAX_VOID_REASON_LENGTH),
  voidedAt: timeSchema.nullish(),
});

export const collectionQuerySchema = z.object({
  from: timeSchema.default(-Infinity),
  to: timeSchema.default(Infinity),
  updatedAfter: timeSchema.default(-Infinity),
  type: z.enum(WASTE_TYPES).optional(),
  cursor: z.guid().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const returnUrlSchema = z.object({ returnUrl: z.string() });

export const loginCodeSchema = z.object({ code: z.string(), codeVerifier: z.string() });

export function parseInput(schema, input) {
  const { success, data } = schema.safeParse(input);
  if (!success) throw new HttpError(422, 'validation_error');
  return data;
}

export function sumWeights(lines) {
  return sumDecimals(lines.map((line) => line.weightKg));
}
