import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

// Workspace packages export TypeScript source, so they are bundled. Every other dependency loads from node_modules.
const externalPackages = Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@inbox/'));

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  external: externalPackages,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  logLevel: 'info',
});
