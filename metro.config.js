const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const projectPattern = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // The emulators and the tests write to these directories while Metro watches the project.
    resolver: {blockList: new RegExp(`^${projectPattern}/(\\.local|screenshots|test-results)(/|$)`)},
});
