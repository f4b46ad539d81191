// Serves the web export of dev/app. Unlike `expo serve`, it answers a deep link with index.html.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { APP_PORT, APP_URL, HOST } from './support/addresses';

const EXPORT_DIRECTORY = path.join(__dirname, '../dev/app/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
};

function resolveFilePath(requestUrl = '/'): string {
  // URL resolves ".." segments, so filePath stays inside EXPORT_DIRECTORY.
  const filePath = path.join(EXPORT_DIRECTORY, new URL(requestUrl, APP_URL).pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
}

createServer((request, response) => {
  const filePath = resolveFilePath(request.url);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.setHeader('Content-Type', contentType);
  createReadStream(filePath).pipe(response);
}).listen(APP_PORT, HOST);
