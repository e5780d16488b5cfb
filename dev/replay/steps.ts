import { z } from 'zod';

const barcodeSchema = z.object({
  code: z.string(),
  symbology: z.string(),
  center: z.object({ x: z.number(), y: z.number() }).nullable(),
});

export const stepsSchema = z.array(
  z.discriminatedUnion('type', [
    z.object({
      type: z.literal('frame'),
      timestampMs: z.number(),
      barcodes: z.array(barcodeSchema),
    }),
    z.object({ type: z.literal('manual'), code: z.string() }),
    z.object({ type: z.literal('undo') }),
  ]),
);

export type Step = z.infer<typeof stepsSchema>[number];
