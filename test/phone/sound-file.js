const { readFileSync } = require('node:fs');
const { basename } = require('node:path');

/** In tests, an imported sound is its name and its real length. */
exports.process = (_source, path) => {
    const file = readFileSync(path);
    const lengthMs = Math.round((file.readUInt32LE(40) / file.readUInt32LE(28)) * 1000);
    return {
        code: `module.exports = ${JSON.stringify({ name: basename(path, '.wav'), lengthMs })}`,
    };
};
