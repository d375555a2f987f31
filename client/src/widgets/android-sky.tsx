// The library calls its components as plain functions, where the React Compiler's hooks would throw.
'use no memo';

import type { WithSky } from '@windchill/core/widget/snapshot';
import type { JSX } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { skyIconOf } from '../ui/sky-icons';

/** The app's own icon as SVG text, or an equal gap where the sky is unknown. */
export function AndroidSky({ sky, size, color }: WithSky & { size: number; color: string }): JSX.Element {
  const style = { width: Math.round(size), height: Math.round(size) };
  if (!sky) return <FlexWidget style={style} />;
  const shapes = skyIconOf(sky.key, sky.night).__iconData.node.map(([tag, { key: _, ...attributes }]) => {
    const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return `<${tag} ${pairs.join(' ')}/>`;
  });
  const pen = `fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"`;
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" ${pen}>${shapes.join('')}</svg>`}
      style={style}
    />
  );
}
