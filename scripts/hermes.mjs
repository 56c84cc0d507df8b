import { join } from 'node:path';

const BINARIES = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
    // There is no build for Linux on Arm.
    linux: process.arch === 'arm64' ? undefined : 'linux64-bin/hermesc',
};
const binary = BINARIES[process.platform];

/** The path of the compiler that makes a phone's bytecode, if this machine can run it. */
export const HERMES = binary && join('node_modules/hermes-compiler/hermesc', binary);
