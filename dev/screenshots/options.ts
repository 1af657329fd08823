import { parseArgs } from 'node:util';
import { z } from 'zod';

const USAGE = `Usage: npm run generate:screenshots -- <outputDirectory> [options]
  --filter <regexp>       only scenarios whose name matches
  --theme light|dark      default: both
  --device phone|small|tablet   390x844 (default), 320x568 or 1180x820
  --language en|es
  --text-scale <factor>   for example 1.5
  --running               use the servers of a running \`npm run dev\``;

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

const optionsSchema = z.object({
  outputDirectory: z.string(),
  filter: z.string().default(''),
  theme: z.enum(['light', 'dark']).optional(),
  device: z.enum(['phone', 'small', 'tablet']).default('phone'),
  language: z.enum(['en', 'es']).default('en'),
  textScale: z.coerce.number().positive().default(1),
  running: z.boolean().default(false),
});

export type Options = z.infer<typeof optionsSchema>;

export function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      filter: { type: 'string' },
      theme: { type: 'string' },
      device: { type: 'string' },
      language: { type: 'string' },
      'text-scale': { type: 'string' },
      running: { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse({
    ...values,
    textScale: values['text-scale'],
    outputDirectory: positionals[0],
  });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n\n${USAGE}`);
  }
  return result.data;
}
