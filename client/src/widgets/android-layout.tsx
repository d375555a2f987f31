// The library calls these components as plain functions, where the React Compiler's hooks would throw.
'use no memo';

import type {
  WidgetHour,
  WidgetNotice,
  WidgetReading,
  WidgetSize,
  WidgetSnapshot,
} from '@windchill/core/widget/snapshot';
import type { JSX } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { AndroidSky } from './android-sky';
import { type WidgetColors, widgetColors } from './colors';
import { commonText } from '../i18n/catalogues/common';
import { radius, type Scheme } from '../ui/tokens';

/** Launchers' grids differ and widgets can be resized, so the room decides the layout. */
const MEDIUM_FROM_DP = 250;
/** The room that the sizes below are given for. They scale with it. */
const DRAWN_FOR_DP = { small: 130, medium: 290, height: 170 };
const FULL = 'match_parent';
const SHARE = { width: 0, flex: 1 };

interface Look {
  colors: WidgetColors;
  scale: number;
  size: WidgetSize;
}

interface LineProps {
  text: string;
  size: number;
  look: Look;
  style?: TextWidgetStyle;
}

/** Shrinks to fit, which needs a box of a fixed size. */
function Line({ text, size, look: { colors, scale }, style }: LineProps): JSX.Element {
  const fontSize = size * scale;
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={{
        width: FULL,
        height: Math.ceil(fontSize * 1.35),
        color: colors.text,
        fontSize,
        adjustsFontSizeToFit: true,
        ...style,
      }}
    />
  );
}

/** Keeps its size, and takes the room that it needs. */
function Words({
  text,
  size,
  look: { colors, scale },
  style,
  lines = 1,
}: LineProps & { lines?: number }): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ color: colors.text, fontSize: size * scale, fontWeight: '600', ...style }}
    />
  );
}

function Head({ reading, look }: { reading: WidgetReading; look: Look }): JSX.Element {
  const size = reading.details[look.size].length < 3 ? 40 : 28;
  // A digit is about 0.54 em wide, and the narrowest widget leaves the number 92 dp.
  const width = Math.min(92, 0.54 * size * reading.number.length) * look.scale;
  return (
    <FlexWidget style={{ width: look.size === 'medium' ? 108 * look.scale : FULL }}>
      <FlexWidget style={{ width: FULL, flexDirection: 'row', alignItems: 'center', flexGap: 4 }}>
        {reading.sky && <AndroidSky sky={reading.sky} size={16 * look.scale} color={look.colors.text} />}
        <Words text={reading.place} size={13} look={look} style={SHARE} />
      </FlexWidget>
      <FlexWidget style={{ flexDirection: 'row' }}>
        <Line text={reading.number} size={size} look={look} style={{ width, fontWeight: '600' }} />
        <Words text={reading.unit} size={14} look={look} style={{ fontWeight: '400' }} />
      </FlexWidget>
      <Line text={reading.label} size={12} look={look} style={{ fontWeight: '600' }} />
    </FlexWidget>
  );
}

function HourColumn({ hour, look }: { hour: WidgetHour; look: Look }): JSX.Element {
  const dot = hour.drop === undefined ? 0 : 7;
  return (
    <FlexWidget style={{ ...SHARE, alignItems: 'center', paddingHorizontal: 1 }}>
      <Line text={hour.time} size={hour.timeSize} look={look} style={{ textAlign: 'center' }} />
      <AndroidSky sky={hour.sky} size={15 * look.scale} color={look.colors.text} />
      <FlexWidget
        style={{
          width: dot,
          height: dot,
          borderRadius: dot / 2,
          marginTop: Math.round((4 + 22 * (hour.drop ?? 0.5)) * look.scale),
          marginBottom: 2,
          backgroundColor: look.colors.text,
        }}
      />
      <Line text={hour.number} size={12} look={look} style={{ textAlign: 'center', fontWeight: '600' }} />
      {hour.note !== '' && <Line text={hour.note} size={10} look={look} style={{ textAlign: 'center' }} />}
    </FlexWidget>
  );
}

function ReadingFace({ reading, look }: { reading: WidgetReading; look: Look }): JSX.Element {
  const { stale, staleBackground } = look.colors;
  const medium = look.size === 'medium';
  const amber = {
    color: stale,
    backgroundColor: staleBackground,
    borderRadius: 7,
    paddingHorizontal: 4,
    marginRight: 4,
  };
  return (
    <FlexWidget style={{ width: FULL, height: FULL }}>
      <FlexWidget style={{ width: FULL, height: 0, flex: 1, flexDirection: 'row' }}>
        <Head reading={reading} look={look} />
        {medium && reading.hours.map((hour, index) => <HourColumn key={index} hour={hour} look={look} />)}
      </FlexWidget>
      {reading.details[look.size].map((detail) => (
        <Line key={detail} text={detail} size={11} look={look} />
      ))}
      <FlexWidget style={{ width: FULL, flexDirection: 'row', alignItems: 'center' }}>
        {reading.age !== '' && <Words text={reading.age} size={10} look={look} style={amber} />}
        <Line text={reading.updated} size={10} look={look} style={SHARE} />
        {medium && (
          <Line text={reading.credit} size={9} look={look} style={{ ...SHARE, textAlign: 'right' }} />
        )}
      </FlexWidget>
      {!medium && <Line text={reading.credit} size={9} look={look} />}
    </FlexWidget>
  );
}

function NoticeFace({ notice, look }: { notice: WidgetNotice; look: Look }): JSX.Element {
  return (
    <FlexWidget style={{ width: FULL, height: FULL, justifyContent: 'space-between' }}>
      <Words
        text={notice.place || commonText.en.appName}
        size={13}
        lines={2}
        look={look}
        style={{ color: look.colors.accent }}
      />
      <Words text={notice.message} size={13} lines={5} look={look} />
    </FlexWidget>
  );
}

export function androidLayout(
  snapshot: WidgetSnapshot,
  { width, height }: { width: number; height: number },
  scheme: Scheme,
): JSX.Element {
  const size = width >= MEDIUM_FROM_DP ? 'medium' : 'small';
  const colors = widgetColors(snapshot.category, scheme);
  const look: Look = {
    colors,
    size,
    scale: Math.min(width / DRAWN_FOR_DP[size], height / DRAWN_FOR_DP.height, 1.4),
  };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: snapshot.link }}
      accessibilityLabel={snapshot.spoken[size]}
      style={{
        width,
        height: FULL,
        padding: Math.floor(12 * look.scale),
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.fill,
      }}
    >
      {snapshot.kind === 'reading' ? (
        <ReadingFace reading={snapshot} look={look} />
      ) : (
        <NoticeFace notice={snapshot} look={look} />
      )}
    </FlexWidget>
  );
}
