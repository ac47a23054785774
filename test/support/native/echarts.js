// React Native defines `self` and Jest's preset does not. Without it zrender looks for a browser.
globalThis.self ??= globalThis;
