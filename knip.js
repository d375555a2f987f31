import { readFileSync } from 'node:fs';

const client = JSON.parse(readFileSync('client/package.json', 'utf8'));

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreBinaries: ['redis-cli'],
  workspaces: {
    '.': {
      entry: [
        'dev/server.ts',
        'dev/typescript-in-threads.js',
        'scripts/icons.ts',
        'bench/{app,backup,first-visit,budget,layer,map,plan,view,search,server,server-bare}.ts',
        'test/commands/loopback-only.js',
        'test/screens/**/*.suite.tsx',
        'test/**/*.{ios,android}.ts',
      ],
      // Screen tests must use the app's own copies of its libraries.
      ignoreDependencies: [new RegExp(`^(${Object.keys(client.dependencies).join('|')})$`)],
    },
    client: { entry: ['first-paint.ts', '**/*.{web,ios,android}.{ts,tsx}'] },
  },
};
