import helmet from '@fastify/helmet';
import type { Settings } from '../settings';
import type { App } from './app-type';

const SELF = "'self'";
const NONE = "'none'";

export async function sendSecurityHeaders(app: App, { publicUrl }: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults upgrade requests to HTTPS, which breaks a server on the farm's own network.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        // React Native for the web writes its style sheets as it runs.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        frameSrc: [SELF, 'blob:'],
        objectSrc: [NONE],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // With the opener policy, this lets the reader use threads.
    crossOriginEmbedderPolicy: true,
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
  });
}
