import { defineConfig } from 'tsup';

export default defineConfig({
  entry: ['src/main.ts', 'src/workers/*.ts'],
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  clean: true,
  // Workspace packages are TypeScript source, so they are inlined; npm dependencies stay external.
  noExternal: [/^@steadykin\//],
  skipNodeModulesBundle: true,
});
