import { z } from 'zod';

function createListSchema<Item>(itemSchema: z.ZodType<Item, string>, defaultValue: string) {
  return z
    .string()
    .default(defaultValue)
    .transform((list) => list.split(','))
    .pipe(z.array(itemSchema));
}

const viewportSchema = z
  .string()
  .regex(/^\d{3,4}x\d{3,4}$/, 'expected WIDTHxHEIGHT, such as 360x640')
  .transform((name) => ({ name, width: parseInt(name), height: Number(name.split('x')[1]) }));

export const {
  VIEWPORTS: viewports,
  THEMES: themes,
  AUDIT: isAuditEnabled,
} = z
  .object({
    VIEWPORTS: createListSchema(viewportSchema, '390x844'),
    THEMES: createListSchema(z.string().pipe(z.enum(['dark', 'light'])), 'dark,light'),
    AUDIT: z.stringbool().default(false),
  })
  .parse(process.env);
