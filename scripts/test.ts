import concurrently from 'concurrently';

// Babel, Metro and React make much short-lived garbage. A larger young generation saves a fifth of their time.
const env = { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64` };

// Side by side, since no suite keeps two cores busy throughout. A second worker would load every file again.
const { result } = concurrently(
  [
    { name: 'node', command: 'npm run test:node -- --maxWorkers 1', env },
    { name: 'screens', command: 'npm run test:screens', env },
    { name: 'browser', command: 'npm run build -- --quick && npm run test:browser', env },
  ],
  { group: true, timings: true, prefix: 'none' },
);

await result.catch(() => (process.exitCode = 1));
