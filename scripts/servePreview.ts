import { createServer } from 'node:http';

import serveFiles from 'sirv';

const port = Number(process.argv[2]);

// `single` answers every route with index.html, as the router expects.
createServer(serveFiles('dist/preview', { single: true })).listen(port, '127.0.0.1');
