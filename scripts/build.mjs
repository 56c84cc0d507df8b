// Exports the bundle of each platform named on the command line to dist/<platform>.
import { mustSucceed } from './commands.mjs';
import './install-packages.mjs';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

for (const platform of process.argv.slice(2)) {
    mustSucceed(`expo export --platform ${platform} --output-dir dist/${platform} ${bytecode}`);
}
