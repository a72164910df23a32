// Preloaded into the Firebase CLI. With --inspect-functions, it sends a function's name and its request on two
// channels. On a reused connection the request can overtake the name, and the wrong function runs (firebase-tools
// issue 9035). A new connection is always read after the name.
const http = require('node:http');

http.globalAgent = new http.Agent({keepAlive: false});
