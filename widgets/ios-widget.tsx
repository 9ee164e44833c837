import { HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetRecord } from '@/lib/widget/widget-store';

import type { WidgetAppearance } from './appearance';

export type IosWidgetProps = {
  record: WidgetRecord;
  light: WidgetAppearance<string>;
  dark: WidgetAppearance<string>;
  url: string;
};

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use its
 * parameters and @expo/ui, and nothing else from this module. WidgetKit's placeholder has no props.
 */
export function renderIosWidget(
  props: IosWidgetProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!props.record)
    return (
      <ZStack modifiers={[containerBackground('clear', 'widget')]}>
        <Spacer />
      </ZStack>
    );

  const { session, message } = props.record;
  const { colors, figure, logo } = environment.colorScheme === 'dark' ? props.dark : props.light;
  const isSmall = environment.widgetFamily === 'systemSmall';
  // A tinted home screen draws every opaque shape in one colour, which would hide the text on it.
  const hasFills = environment.widgetRenderingMode !== 'accented';
  const fill = { maxWidth: 1000, maxHeight: 1000 };

  const renderText = (
    text: string,
    size: number,
    color: string,
    maxLines: number,
  ): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: size < 15 ? 'semibold' : 'bold' }),
        foregroundStyle(color),
        lineLimit(maxLines),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );
  const renderImage = (url: string, size: number): ReactElement => (
    <Image
      uiImage={url}
      modifiers={[
        resizable(),
        widgetAccentedRenderingMode('fullColor'),
        aspectRatio({ contentMode: 'fit' }),
        frame({ width: size, height: size }),
      ]}
    />
  );

  const content = session ? (
    <VStack alignment="leading" spacing={2}>
      {renderText(isSmall ? session.status : session.longStatus, 14, colors.status, 1)}
      {session.nextDay !== '' && renderText(session.nextDay, 13, colors.secondaryText, 1)}
      {!isSmall && renderText(session.title, 20, colors.text, session.nextDay === '' ? 2 : 1)}
      {!isSmall && <Spacer />}
      <HStack alignment="firstTextBaseline" spacing={4}>
        {renderText(String(session.estMinutes), 34, colors.text, 1)}
        {renderText(session.minutesUnit, 15, colors.text, 1)}
        {!isSmall && session.seated && (
          <HStack
            modifiers={[
              padding({ horizontal: 8, vertical: 4 }),
              background(hasFills ? colors.tag : 'clear'),
              cornerRadius(9),
            ]}
          >
            {renderText(session.seatedLabel, 13, colors.status, 1)}
          </HStack>
        )}
      </HStack>
      {isSmall && <Spacer />}
      {isSmall && session.seated && renderText(session.seatedLabel, 13, colors.secondaryText, 1)}
    </VStack>
  ) : (
    <VStack alignment="leading">
      {renderImage(logo, 34)}
      <Spacer />
      {renderText(message, isSmall ? 16 : 20, colors.text, 4)}
    </VStack>
  );
  const hasFigure = Boolean(session) || !isSmall;

  return (
    <ZStack
      alignment="bottomTrailing"
      modifiers={[
        frame(fill),
        background(hasFills ? colors.background : 'clear'),
        containerBackground(colors.background, 'widget'),
        widgetURL(props.url),
        accessibilityElement('ignore'),
        accessibilityLabel(message),
      ]}
    >
      {hasFigure && hasFills && (
        <Rectangle
          modifiers={[foregroundStyle(colors.floor), frame({ height: isSmall ? 14 : 28 })]}
        />
      )}
      {hasFigure && (
        <HStack modifiers={[padding({ trailing: isSmall ? 0 : 8 })]}>
          {renderImage(figure, isSmall ? 78 : 136)}
        </HStack>
      )}
      <HStack
        modifiers={[
          padding({ leading: 16, trailing: isSmall ? 12 : 136, top: 14, bottom: 14 }),
          frame({ maxWidth: fill.maxWidth, maxHeight: fill.maxHeight, alignment: 'topLeading' }),
        ]}
      >
        {content}
      </HStack>
    </ZStack>
  );
}
