import { createConnectMiddleware, loadConfig } from 'metro';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { printHtmlToPdf } from '../browser/printHtmlToPdf';
import { getBundlePath, renderPreviewPage } from './previewPage';

export const PREVIEW_PORT = 8090;

const PREVIEW_HOST = '127.0.0.1';

interface PreviewServerOptions {
  /** 0 selects a free port. */
  port?: number;
  entryPath?: string;
}

export interface PreviewServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Resolves once the bundle is built. */
export async function startPreviewServer({
  port = PREVIEW_PORT,
  entryPath = 'dev/preview/entry',
}: PreviewServerOptions = {}): Promise<PreviewServer> {
  const config = await loadConfig({ config: require.resolve('./metro.config') });
  const metro = await createConnectMiddleware(config);
  const page = renderPreviewPage(entryPath);
  const server = createServer().listen(port, PREVIEW_HOST);
  await once(server, 'listening');
  const url = `http://${PREVIEW_HOST}:${(server.address() as AddressInfo).port}`;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname } = new URL(request.url ?? '/', url);
    if (pathname === '/') {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(page);
    } else if (pathname === '/print' && request.headers['sec-fetch-site'] === 'same-origin') {
      response.end(await printHtmlToPdf(await text(request)));
    } else {
      metro.metroServer.processRequest(request, response, () => response.writeHead(404).end());
    }
  }

  server.on('request', (request, response) => {
    handleRequest(request, response).catch(error => response.writeHead(500).end(String(error)));
  });

  async function stopServer(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await metro.end();
  }

  const bundleResponse = await fetch(url + getBundlePath(entryPath));
  const bundleText = await bundleResponse.text();
  if (!bundleResponse.ok) {
    await stopServer();
    throw new Error(`bundling ${entryPath} failed: ${JSON.parse(bundleText).message}`);
  }
  return { url, stopServer };
}
