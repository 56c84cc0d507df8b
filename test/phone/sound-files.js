const { readFileSync } = require('node:fs');

/** In tests, a sound's file is its name and its real length. */
exports.soundFile = (name) => {
    const file = readFileSync(`assets/sounds/${name}.wav`);
    return { name, lengthMs: Math.round((file.readUInt32LE(40) / file.readUInt32LE(28)) * 1000) };
};
