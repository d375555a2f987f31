// The JavaScript runtime that expo-widgets puts in the iOS widget, apart from the app.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync } from 'node:fs';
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

const versionOf = (name: string) =>
  JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).version;

/** Builds it with the script that Xcode runs, once for each version of its libraries: it holds none of our code. */
export function loadRuntime() {
  const bundle = join(tmpdir(), `widget-runtime-${['expo-widgets', '@expo/ui'].map(versionOf).join('-')}.js`);
  if (!existsSync(bundle)) {
    const draft = `${bundle}.${process.pid}`;
    execFileSync(
      process.execPath,
      ['node_modules/expo-widgets/scripts/build-bundle.mjs', resolve('client'), '--bundle-output', draft],
      { env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    renameSync(draft, bundle);
  }
  runInContext(readFileSync(bundle, 'utf8'), runtime);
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
