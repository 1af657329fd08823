// Prints one JSON line with the comparison result of each pair in a manifest.
import { readComparisonInput, timeComparison } from './compare-pair.ts';
import { readPairManifest, resolveArgumentPath } from './pair-manifest.ts';

const [manifestPath] = process.argv.slice(2);
if (!manifestPath) {
  console.error('Usage: npm run compare:images -- <manifest>');
  process.exit(2);
}

for (const pair of await readPairManifest(resolveArgumentPath(manifestPath))) {
  try {
    const { score, findings, durationMs } = await timeComparison(await readComparisonInput(pair));
    console.log(JSON.stringify({ id: pair.id, score, findings, durationMs }));
  } catch (error) {
    console.error(`pair id=${pair.id} failed: ${String(error)}`);
    process.exitCode = 1;
  }
}
