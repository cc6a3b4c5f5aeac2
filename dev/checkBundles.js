import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

// Checks, from the source maps of `expo export`, what went into the release bundles.

const readJson = async (path) => JSON.parse(await readFile(`dist/${path}`));
const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = await readJson(`${fileMetadata[platform].bundle}.map`);
  const ours = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(
    ours.includes('/src/services/reminders.js'),
    `The ${platform} bundle lacks the phone's adapters.`,
  );
  assert.deepEqual(
    ours.filter((source) => /^\/(dev|server)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${ours.length} of our modules, none from dev/ or server/`);
}
