import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../core/settings';

const SELF = "'self'";

export function addSecurityHeaders(app: FastifyInstance, { localMode }: Settings): void {
  // Built once here; Fastify's own helmet plugin builds it again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The proof viewer decodes scanned receipts with WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles inline.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Picked photos and the story card are made in the browser, then read back.
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        fontSrc: [SELF, 'data:'],
        objectSrc: ["'none'"],
        baseUri: [SELF],
        formAction: [SELF],
        // The back office frames the app, and the app frames the proof viewer.
        frameAncestors: [SELF],
      },
    },
    // The operator's other subdomains are not this server's to bind.
    strictTransportSecurity: localMode ? false : { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
