globalThis.host = require('../host').createHost(globalThis.sqlite3);
