/** What outlives a restart of the app. On `globalThis`, because a restart resets every module. */
globalThis.device ??= { disk: new Map(), keychain: new Map(), connected: true };

module.exports = { device: globalThis.device };
