import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { URL } from 'node:url';

import postcss from 'postcss';

type CssVariables = Map<string, string>;

const OUTPUT_URL = new URL('../src/design/theme/seed-tokens.json', import.meta.url);
const stylesheetPath = createRequire(import.meta.url).resolve('@seed-design/css/base.css');
const stylesheet = postcss.parse(readFileSync(stylesheetPath, 'utf8'));

function readVariables(selector: string): CssVariables {
  const variables: CssVariables = new Map();
  stylesheet.walkRules((rule) => {
    if (!rule.selectors.includes(selector)) return;
    rule.walkDecls((declaration) => {
      variables.set(declaration.prop, declaration.value);
    });
  });
  return variables;
}

function resolveVariable(variables: CssVariables, name: string): string {
  const value = variables.get(name);
  if (value === undefined) throw new Error(`CSS variable name=${name} is not declared in ${stylesheetPath}`);
  return value.replace(/var\(([\w-]+)\)/g, (_, reference: string) => resolveVariable(variables, reference));
}

/** Returns the variables that match `pattern`, keyed by its first capture group in camel case. */
function extractTokens<Value>(
  variables: CssVariables,
  pattern: RegExp,
  parseValue: (value: string) => Value,
): Record<string, Value> {
  const tokens: Record<string, Value> = {};
  for (const name of variables.keys()) {
    const key = pattern.exec(name)?.[1]?.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
    if (key) tokens[key] = parseValue(resolveVariable(variables, name));
  }
  return tokens;
}

function parseMilliseconds(value: string): number {
  return value.endsWith('ms') ? parseFloat(value) : parseFloat(value) * 1000;
}

/** Expands `#rgb` to `#rrggbb`, so that a caller can append a two-digit alpha. */
function expandHexColor(value: string): string {
  return value.replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3');
}

function extractSchemeTokens(colorScheme: 'light' | 'dark'): Record<string, Record<string, string>> {
  const variables = readVariables(`:root[data-seed-color-mode="${colorScheme}-only"]`);
  return {
    color: extractTokens(variables, /^--seed-color-((?:fg|bg|stroke|palette-carrot)-.+)$/, expandHexColor),
    shadow: extractTokens(variables, /^--seed-shadow-(.+)$/, String),
  };
}

const rootVariables = readVariables(':root');
const tokens = {
  dimension: extractTokens(rootVariables, /^--seed-dimension-(x.+)$/, parseFloat),
  radius: extractTokens(rootVariables, /^--seed-radius-(.+)$/, parseFloat),
  fontSize: extractTokens(rootVariables, /^--seed-font-size-(t\d+)-static$/, parseFloat),
  lineHeight: extractTokens(rootVariables, /^--seed-line-height-(t\d+)-static$/, parseFloat),
  duration: extractTokens(rootVariables, /^--seed-duration-(d\d+)$/, parseMilliseconds),
  light: extractSchemeTokens('light'),
  dark: extractSchemeTokens('dark'),
};

writeFileSync(OUTPUT_URL, `${JSON.stringify(tokens, null, 2)}\n`);
