// A test that sets a time zone must not leave it to the next.
afterEach(() => globalThis.setTimeZone('Asia/Tokyo'));
