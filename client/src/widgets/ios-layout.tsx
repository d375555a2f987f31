import {
  AccessoryWidgetBackground,
  Circle,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  shapes,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetHour, WidgetNotice, WidgetReading, WithSky } from '@windchill/core/widget/snapshot';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetColors } from './colors';

type ReadingFace = Omit<WidgetReading, 'category'>;
type NoticeFace = Omit<WidgetNotice, 'category'>;

/** The library's Swift sends this field, which its types leave out. */
type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

/** Empty for the system's placeholder. */
export interface IosWidgetProps {
  face?: ReadingFace | NoticeFace;
  light?: WidgetColors;
  dark?: WidgetColors;
}

/**
 * Babel turns this function into a string, which the widget's own runtime evaluates. It can use only its arguments
 * and the imports above, under their own names: no outer function, and no syntax that needs one of Babel's helpers.
 */
export function iosLayout(props: IosWidgetProps, environment: Environment): JSX.Element {
  'widget';
  const family = environment.widgetFamily;
  const medium = family === 'systemMedium';
  const form = medium ? 'medium' : 'small';
  const onHomeScreen = medium || family === 'systemSmall';
  const palette = environment.colorScheme === 'dark' ? props.dark : props.light;
  // Tinted home screens, StandBy and the lock screen take the fill away, so ink chosen for it would not show.
  const filled =
    onHomeScreen &&
    environment.widgetRenderingMode === 'fullColor' &&
    environment.showsContainerBackground !== false;
  const colors = filled ? palette : undefined;
  const fillSpace = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });

  // A text's modifiers are applied twice, so padding and backgrounds go on stacks.
  const line = (text: string, size: number, weight: 'regular' | 'semibold'): JSX.Element => (
    <Text modifiers={[font({ size, weight }), lineLimit(1), minimumScaleFactor(0.5)]}>{text}</Text>
  );
  const name = (text: string): JSX.Element => (
    <Text modifiers={[font({ size: 13, weight: 'semibold' }), lineLimit(1)]}>{text}</Text>
  );
  const symbol = <Image systemName="wind.snow" size={22} color={colors ? colors.accent : 'primary'} />;

  const byDay = {
    clear: 'sun.max',
    partlyCloudy: 'cloud.sun',
    cloudy: 'cloud',
    fog: 'cloud.fog',
    rain: 'cloud.rain',
    freezingRain: 'cloud.hail',
    sleet: 'cloud.sleet',
    snow: 'cloud.snow',
    thunder: 'cloud.bolt',
  } as const;
  const skyIcon = (sky: NonNullable<WithSky['sky']>, size: number): JSX.Element => {
    const moon = sky.key === 'clear' ? 'moon' : sky.key === 'partlyCloudy' && 'cloud.moon';
    return (
      <Image
        systemName={(sky.night && moon) || byDay[sky.key]}
        size={size}
        color={colors ? colors.text : 'primary'}
      />
    );
  };

  const head = (face: ReadingFace): JSX.Element => (
    <VStack alignment="leading" spacing={0}>
      <HStack spacing={4}>
        {face.sky !== undefined && skyIcon(face.sky, 13)}
        {name(face.place)}
      </HStack>
      <HStack alignment="firstTextBaseline" spacing={0}>
        {line(face.number, face.details[form].length < 3 ? 40 : 30, 'semibold')}
        {line(face.unit, 14, 'regular')}
      </HStack>
      {line(face.label, 12, 'semibold')}
    </VStack>
  );

  const amber = colors
    ? [
        padding({ horizontal: 4 }),
        foregroundStyle(colors.stale),
        background(colors.staleBackground, shapes.capsule()),
      ]
    : [];
  const updated = (face: ReadingFace, caveat: string): JSX.Element => (
    <HStack spacing={4}>
      {caveat !== '' && (
        <HStack modifiers={amber.concat(layoutPriority(1))}>{line(caveat, 10, 'semibold')}</HStack>
      )}
      {line(face.updated, 10, 'regular')}
    </HStack>
  );

  const hourColumn = (hour: WidgetHour): JSX.Element => (
    <VStack spacing={0} modifiers={[frame({ maxWidth: Infinity })]}>
      {line(hour.time, hour.timeSize, 'regular')}
      <VStack modifiers={[frame({ height: 16 })]}>
        {hour.sky ? skyIcon(hour.sky, 12) : <Spacer minLength={0} />}
      </VStack>
      <VStack spacing={2} modifiers={[padding({ top: 2 + 18 * (hour.drop ?? 0.5) })]}>
        {hour.drop !== undefined && <Circle modifiers={[frame({ width: 7, height: 7 })]} />}
        {line(hour.number, 12, 'semibold')}
        {hour.note !== '' && line(hour.note, 10, 'regular')}
      </VStack>
    </VStack>
  );

  const reading = (face: ReadingFace): JSX.Element => {
    const brief = face.brief;
    const value = face.number + face.unit;
    if (family === 'accessoryInline') {
      // The system cuts the end off a long line, so the caveat comes first.
      return (
        <Text>{[brief.caveat, `${brief.name} ${value}`, brief.category].filter(Boolean).join(', ')}</Text>
      );
    }
    if (family === 'accessoryCircular') {
      return (
        <VStack spacing={0}>
          {line(brief.name, 10, 'regular')}
          {line(value, 18, 'semibold')}
          {line(brief.caveat || brief.category, 9, 'regular')}
        </VStack>
      );
    }
    if (family === 'accessoryRectangular') {
      return (
        <VStack alignment="leading" spacing={0} modifiers={[fillSpace]}>
          <HStack alignment="firstTextBaseline" spacing={4}>
            <HStack modifiers={[layoutPriority(1)]}>{line(value, 18, 'semibold')}</HStack>
            {name(face.place)}
          </HStack>
          {line(face.label, 12, 'semibold')}
          {updated(face, brief.caveat)}
          {line(face.credit, 9, 'regular')}
        </VStack>
      );
    }
    const details = face.details[form].map((detail) => line(detail, 11, 'regular'));
    if (medium) {
      return (
        <VStack alignment="leading" spacing={1} modifiers={[fillSpace]}>
          <HStack alignment="top" spacing={2}>
            <VStack modifiers={[frame({ width: 116, alignment: 'leading' })]}>{head(face)}</VStack>
            {face.hours.map(hourColumn)}
          </HStack>
          <Spacer minLength={0} />
          {details}
          <HStack spacing={0}>
            {updated(face, face.age)}
            <Spacer minLength={6} />
            {line(face.credit, 9, 'regular')}
          </HStack>
        </VStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillSpace]}>
        {head(face)}
        <Spacer minLength={0} />
        <VStack alignment="leading" spacing={0} modifiers={[layoutPriority(1)]}>
          {details}
          {updated(face, face.age)}
          {line(face.credit, 9, 'regular')}
        </VStack>
      </VStack>
    );
  };

  const notice = (face: NoticeFace): JSX.Element => {
    const type = [font({ size: 13, weight: 'semibold' }), minimumScaleFactor(0.6)];
    if (family === 'accessoryRectangular') return <Text modifiers={type}>{face.message}</Text>;
    if (!onHomeScreen)
      return <Text modifiers={type.concat(multilineTextAlignment('center'))}>{face.brief}</Text>;
    return (
      <VStack alignment="leading" spacing={4} modifiers={[fillSpace]}>
        {symbol}
        {face.place !== '' && name(face.place)}
        <Spacer minLength={0} />
        <Text modifiers={type}>{face.message}</Text>
      </VStack>
    );
  };

  const shown = props.face;
  const content = shown ? (shown.kind === 'reading' ? reading(shown) : notice(shown)) : symbol;
  const circular = family === 'accessoryCircular';
  const modifiers = [];
  if (colors) {
    // iOS 16 ignores containerBackground, which would leave white text on white.
    modifiers.push(foregroundStyle(colors.text), background(colors.fill));
    modifiers.push(strokeBorder({ content: colors.outline, shape: 'containerRelativeShape' }));
  }
  if (shown) {
    modifiers.push(
      accessibilityElement('ignore'),
      accessibilityLabel(shown.spoken[form]),
      widgetURL(shown.link),
    );
  }
  modifiers.push(containerBackground(onHomeScreen && palette ? palette.fill : 'clear', 'widget'));

  return (
    <ZStack modifiers={modifiers}>
      {circular && <AccessoryWidgetBackground />}
      <ZStack modifiers={[padding({ all: onHomeScreen ? 14 : circular ? 6 : 0 })]}>{content}</ZStack>
    </ZStack>
  );
}
