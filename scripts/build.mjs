// Exports the bundle of each platform named on the command line to dist/<platform>. Any --option goes
// to `expo export`.
import { mustSucceed } from './commands.mjs';
import { HERMES } from './hermes.mjs';
import './install-packages.mjs';

const words = process.argv.slice(2);
const options = words.filter((word) => word.startsWith('--'));
const platforms = words.filter((word) => !options.includes(word));
if (!HERMES) options.push('--no-bytecode');

for (const platform of platforms) {
    mustSucceed(`expo export -p ${platform} --output-dir dist/${platform} ${options.join(' ')}`);
}
