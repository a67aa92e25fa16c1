import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { notFound, refusal } from '../core/refusals';

export type WebBuildDirs = Record<'app' | 'admin', string>;

// Expo and Vite both put a hash of the content in these files' names.
const HASHED_FILE = /[\\/](_expo[\\/]static|assets)[\\/]/;
const PAGE = /^\/(app|admin)(?!\/api(\/|$))(\/[^.]*)?$/;

export async function serveWebBuilds(app: FastifyInstance, dirs: WebBuildDirs): Promise<void> {
  for (const [name, root] of Object.entries(dirs)) {
    await app.register(fastifyStatic, {
      root,
      prefix: `/${name}/`,
      decorateReply: name === 'app',
      suppressWarning: true,
      cacheControl: false,
      setHeaders(reply, path) {
        // Sending and compressing a file add eleven listeners between them, which Node reports as a leak.
        reply.raw.setMaxListeners(20);
        const isHashed = HASHED_FILE.test(path.slice(root.length));
        void reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app'));

  // Each build routes in the browser, so a deep link such as /app/plans gets its index page.
  app.setNotFoundHandler((request, reply) => {
    const name = PAGE.exec(request.url.replace(/\?.*/s, ''))?.[1] as keyof WebBuildDirs | undefined;
    if (!name || !['GET', 'HEAD'].includes(request.method)) throw notFound('address');
    if (!existsSync(join(dirs[name], 'index.html'))) {
      throw refusal(404, 'not_built', 'These pages have not been built. Run "npm start" in the checkout.');
    }
    return reply.status(200).sendFile('index.html', dirs[name]);
  });
}
