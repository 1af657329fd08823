import { writeFileSync } from 'node:fs';
import path from 'node:path';
import seed from '../src/design/theme/seed-tokens.json';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../src/design/theme/themes';

type CssVariable = [name: string, value: string];

const OUTPUT_PATH = path.join(__dirname, '../server/console/src/theme.generated.css');
const PIXELS_PER_REM = 16;

function listColorVariables({ colors, tones }: Theme): CssVariable[] {
  return [
    ...Object.entries(colors).map(([name, color]): CssVariable => [`color-${name}`, color]),
    ...Object.entries(tones).flatMap(([name, tone]): CssVariable[] => [
      [`color-${name}-tint`, tone.background],
      [`color-on-${name}-tint`, tone.text],
      [`color-${name}-icon`, tone.icon],
    ]),
  ];
}

function listLengthVariables(prefix: string, lengths: Record<string, number>, suffix = ''): CssVariable[] {
  return Object.entries(lengths).map(([name, pixels]) => [
    `${prefix}-${name}${suffix}`,
    `${pixels / PIXELS_PER_REM}rem`,
  ]);
}

function formatDeclarations(variables: CssVariable[], indentation: string): string {
  return variables
    .map(([name, value]) => `${indentation}--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}: ${value};`)
    .join('\n');
}

const themeVariables: CssVariable[] = [
  // Removes Tailwind's own scales, so that a class can only name a token.
  ...['color', 'radius', 'text', 'shadow'].map((namespace): CssVariable => [`${namespace}-*`, 'initial']),
  ...listColorVariables(LIGHT_THEME),
  ...listLengthVariables('radius', seed.radius),
  ...listLengthVariables('text', seed.fontSize),
  ...listLengthVariables('text', seed.lineHeight, '--line-height'),
  ...Object.entries(LIGHT_THEME.shadows).map(([name, shadow]): CssVariable => [`shadow-${name}`, shadow]),
];

writeFileSync(
  OUTPUT_PATH,
  `/* Generated from src/design/theme by \`npm run generate:tokens\`. Do not edit. */

@theme static {
${formatDeclarations(themeVariables, '  ')}
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
${formatDeclarations(listColorVariables(DARK_THEME), '    ')}
  }
}
`,
);
