/** In Jest, a sound's file is just its name. */
exports.soundFile = (name) => name;
