// The JavaScript runtime that expo-widgets puts in the iOS widget, apart from the app.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';

interface Node {
  type: string;
  props: { text?: string; children?: unknown; modifiers?: ({ $type: string } & Record<string, unknown>)[] };
}

export const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];

const runtime = createContext();

/** Builds it with the script that Xcode runs. */
export function loadRuntime() {
  const folder = mkdtempSync(join(tmpdir(), 'widget-runtime-'));
  const bundle = join(folder, 'runtime.js');
  try {
    execFileSync(
      process.execPath,
      ['node_modules/expo-widgets/scripts/build-bundle.mjs', resolve('client'), '--bundle-output', bundle],
      { env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    runInContext(readFileSync(bundle, 'utf8'), runtime);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function flatten(node: unknown): Node[] {
  if (Array.isArray(node)) return node.flatMap(flatten);
  return node ? [node as Node, ...flatten((node as Node).props.children)] : [];
}

export function render(layout: string, props: object, widgetFamily: string, environment: object = {}) {
  const widgetRenderingMode = widgetFamily.startsWith('system') ? 'fullColor' : 'vibrant';
  const input = [props, { widgetFamily, widgetRenderingMode, colorScheme: 'light', ...environment }];
  const nodes = flatten(
    runInContext(
      `globalThis.__expoWidgetLayout = (${layout}); __expoWidgetRender(...${JSON.stringify(input)})`,
      runtime,
    ),
  );
  const root = Object.fromEntries(nodes[0]?.props.modifiers?.map((each) => [each.$type, each]) ?? []);
  return {
    nodes,
    root,
    texts: nodes.flatMap((node) => node.props.text || []),
    spoken: root.accessibilityLabel?.label,
    link: root.widgetURL?.url,
    fill: (root.containerBackground?.style as { color: string }).color,
  };
}
