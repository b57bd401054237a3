// Preloaded into the Firebase CLI. With --inspect-functions, it names the next function over IPC
// and then sends the request over HTTP. On a connection that is already open, the request can
// arrive first and reach the previous function; a new connection always comes second.
const http = require('node:http');

http.globalAgent = new http.Agent({keepAlive: false});
