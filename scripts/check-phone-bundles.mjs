// Exports the iOS and Android bundles and has Hermes compile them, as `npm run build` does. It leaves
// out only the optimiser, which finds no fault and takes almost half of the time.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { mustSucceed } from './commands.mjs';
import { HERMES } from './hermes.mjs';

const FOLDER = 'dist/unoptimised';

mustSucceed(
    `expo export -p ios -p android --no-bytecode --no-minify --max-workers 1 --output-dir ${FOLDER}`,
);

if (HERMES) {
    const { fileMetadata } = JSON.parse(readFileSync(join(FOLDER, 'metadata.json'), 'utf8'));
    for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
        const bytecode = join(FOLDER, `${platform}.hbc`);
        mustSucceed(`${HERMES} -w -O0 -emit-binary -out ${bytecode} ${join(FOLDER, bundle)}`);
        console.log(`Compiled: ${bytecode}`);
    }
}
